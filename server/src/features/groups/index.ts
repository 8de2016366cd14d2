import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerGroupsFeature(_host: FeatureHost) {}
