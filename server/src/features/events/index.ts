import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerPublicEventRoutes} from './publicRoutes';
import {registerEventRoutes} from './routes';

export function registerEventsFeature(host: FeatureHost) {
  registerEventRoutes(host);
  registerPublicEventRoutes(host);
}
