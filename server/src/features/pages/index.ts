import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerPagesFeature(_host: FeatureHost) {}
