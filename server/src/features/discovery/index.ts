import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerDiscoveryFeature(_host: FeatureHost) {}
