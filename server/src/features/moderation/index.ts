import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerModerationFeature(_host: FeatureHost) {}
