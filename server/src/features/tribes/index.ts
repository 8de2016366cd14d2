import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerTribeRoutes} from './routes';

export function registerTribesFeature(host: FeatureHost) {
  registerTribeRoutes(host);
}
