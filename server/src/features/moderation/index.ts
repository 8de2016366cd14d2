import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerModerationRoutes} from './routes';

export function registerModerationFeature(host: FeatureHost) {
  registerModerationRoutes(host);
}
