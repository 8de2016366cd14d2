import {registerAuthFeature} from './features/auth';
import {registerChatFeature} from './features/chat';
import {registerCitiesFeature} from './features/cities';
import {registerConnectionsFeature} from './features/connections';
import {registerConversationsFeature} from './features/conversations';
import {registerDiscoveryFeature} from './features/discovery';
import {registerEventsFeature} from './features/events';
import {registerGroupsFeature} from './features/groups';
import {registerModerationFeature} from './features/moderation';
import {registerNotificationsFeature} from './features/notifications';
import {registerPagesFeature} from './features/pages';
import {registerProfilesFeature} from './features/profiles';
import {registerSafetyFeature} from './features/safety';
import {registerSystemFeature} from './features/system';
import {registerTribesFeature} from './features/tribes';
import {registerUploadsFeature} from './features/uploads';
import type {FeatureHost} from './infrastructure/featureHost';

const FEATURE_REGISTRARS: ((host: FeatureHost) => void | Promise<void>)[] = [
  registerAuthFeature,
  registerChatFeature,
  registerCitiesFeature,
  registerConnectionsFeature,
  registerConversationsFeature,
  registerDiscoveryFeature,
  registerEventsFeature,
  registerGroupsFeature,
  registerModerationFeature,
  registerNotificationsFeature,
  registerPagesFeature,
  registerProfilesFeature,
  registerSafetyFeature,
  registerSystemFeature,
  registerTribesFeature,
  registerUploadsFeature,
];

export async function registerFeatures(host: FeatureHost) {
  for (const registerFeature of FEATURE_REGISTRARS) {
    await registerFeature(host);
  }
}
