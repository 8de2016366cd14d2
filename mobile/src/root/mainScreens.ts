import {adminScreens} from '../features/admin/screens';
import {chatScreens} from '../features/chat/screens';
import {conversationScreens} from '../features/conversations/screens';
import {discoveryScreens} from '../features/discovery/screens';
import {eventScreens} from '../features/events/screens';
import {groupScreens} from '../features/groups/screens';
import {moderationScreens} from '../features/moderation/screens';
import {notificationScreens} from '../features/notifications/screens';
import {safetyScreens} from '../features/safety/screens';
import {settingsScreens} from '../features/settings/screens';
import {tribeScreens} from '../features/tribes/screens';
import type {ScreenTable} from '../navigation/types';
import {MainTabs} from './MainTabs';

export const mainScreens: ScreenTable = {
  Tabs: MainTabs,
  ...adminScreens,
  ...chatScreens,
  ...conversationScreens,
  ...discoveryScreens,
  ...eventScreens,
  ...groupScreens,
  ...moderationScreens,
  ...notificationScreens,
  ...safetyScreens,
  ...settingsScreens,
  ...tribeScreens,
};
