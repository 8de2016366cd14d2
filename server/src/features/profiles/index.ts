import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerProfileRoutes} from './routes';

export function registerProfilesFeature(host: FeatureHost) {
  registerProfileRoutes(host);
}
