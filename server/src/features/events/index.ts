import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerEventRoutes} from './routes';

export function registerEventsFeature(host: FeatureHost) {
  registerEventRoutes(host);
}
