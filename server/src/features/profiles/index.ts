import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerProfilesFeature(_host: FeatureHost) {}
