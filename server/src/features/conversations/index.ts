import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerConversationRoutes} from './routes';
import {registerConversationSocketHandlers} from './socketHandlers';

export function registerConversationsFeature(host: FeatureHost) {
  registerConversationRoutes(host);
  registerConversationSocketHandlers(host);
}
