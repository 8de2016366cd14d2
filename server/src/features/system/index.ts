import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerAppLinkRoutes} from './appLinks';
import {registerSystemRoutes} from './routes';

export function registerSystemFeature(host: FeatureHost) {
  const {context, fastify} = host;
  registerSystemRoutes(host);
  registerAppLinkRoutes(fastify, context.config);
}
