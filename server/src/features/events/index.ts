import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerEventsFeature(_host: FeatureHost) {}
