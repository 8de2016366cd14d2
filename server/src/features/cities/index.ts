import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerCitiesFeature(_host: FeatureHost) {}
