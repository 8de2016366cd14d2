import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerInvitePage} from './invitePage';
import {registerTribeRoutes} from './routes';

export function registerTribesFeature(host: FeatureHost) {
  registerTribeRoutes(host);
  registerInvitePage(host);
}
