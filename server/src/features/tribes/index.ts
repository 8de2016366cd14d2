import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerTribesFeature(_host: FeatureHost) {}
