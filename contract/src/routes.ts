import {authRoutes} from './features/auth';
import {chatRoutes} from './features/chat';
import {cityRoutes} from './features/cities';
import {connectionRoutes} from './features/connections';
import {conversationRoutes} from './features/conversations';
import {discoveryRoutes} from './features/discovery';
import {eventRoutes} from './features/events';
import {groupRoutes} from './features/groups';
import {notificationRoutes} from './features/notifications';
import {profileRoutes} from './features/profiles';
import {safetyRoutes} from './features/safety';
import {systemRoutes} from './features/system';
import {tribeModerationRoutes} from './features/tribeModeration';
import {tribeRoutes} from './features/tribes';
import {uploadRoutes} from './features/uploads';

/** Every REST route, by operation name. */
export const routes = {
  ...authRoutes,
  ...chatRoutes,
  ...cityRoutes,
  ...connectionRoutes,
  ...conversationRoutes,
  ...discoveryRoutes,
  ...eventRoutes,
  ...groupRoutes,
  ...notificationRoutes,
  ...profileRoutes,
  ...safetyRoutes,
  ...systemRoutes,
  ...tribeModerationRoutes,
  ...tribeRoutes,
  ...uploadRoutes,
};

export type RouteName = keyof typeof routes;
