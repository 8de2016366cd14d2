import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerChatFeature(_host: FeatureHost) {}
