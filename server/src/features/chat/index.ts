import type {FeatureHost} from '../../infrastructure/featureHost';
import {getBroadcaster} from './fanOut/broadcaster';
import {registerChatRoutes} from './routes';
import {registerChatSocketHandlers} from './socketHandlers';

export function registerChatFeature(host: FeatureHost) {
  const broadcaster = getBroadcaster(host.context);
  registerChatRoutes(host);
  registerChatSocketHandlers(host);
  host.fastify.addHook('onClose', () => broadcaster.closeQueues());
}
