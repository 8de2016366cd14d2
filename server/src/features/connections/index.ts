import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerConnectionsFeature(_host: FeatureHost) {}
