import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerSafetyFeature(_host: FeatureHost) {}
