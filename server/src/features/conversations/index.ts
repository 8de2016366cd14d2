import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerConversationsFeature(_host: FeatureHost) {}
