import type {FeatureHost} from '../../infrastructure/featureHost';
import {getBroadcaster} from './fanOut/broadcaster';
import {registerChatRoutes} from './routes';
import {registerChatSocketHandlers} from './socketHandlers';

export function registerChatFeature(host: FeatureHost) {
  registerChatRoutes(host);
  registerChatSocketHandlers(host);
  host.fastify.addHook('onClose', () => getBroadcaster(host.context).close());
}
