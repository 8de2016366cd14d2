import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerConnectionRoutes} from './routes';

export function registerConnectionsFeature(host: FeatureHost) {
  registerConnectionRoutes(host);
}
