import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerNotificationsFeature(_host: FeatureHost) {}
