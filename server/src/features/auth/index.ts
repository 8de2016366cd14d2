import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerAuthFeature(_host: FeatureHost) {}
