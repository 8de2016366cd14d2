import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerDiscoveryRoutes} from './routes';

export function registerDiscoveryFeature(host: FeatureHost) {
  registerDiscoveryRoutes(host);
}
