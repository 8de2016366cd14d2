import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerUploadsFeature(_host: FeatureHost) {}
