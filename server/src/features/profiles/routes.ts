import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {deleteAccount} from './accountDeletion';
import {getAccount, saveProfile, updateProfileSettings} from './ownProfile';
import {registerPublicKey} from './publicKey';
import {getPublicProfile} from './publicProfile';

export function registerProfileRoutes({context, router}: FeatureHost) {
  router.handleRoute(routes.getAccount, ({viewer}) =>
    getAccount(context, viewer),
  );
  router.handleRoute(routes.deleteAccount, ({viewer, query}) =>
    deleteAccount(context, {...query, userId: viewer.userId}),
  );
  router.handleRoute(routes.saveProfile, ({viewer, body}) =>
    saveProfile(context, viewer.userId, body),
  );
  router.handleRoute(routes.updateProfileSettings, ({viewer, body}) =>
    updateProfileSettings(context, viewer.userId, body),
  );
  router.handleRoute(routes.registerPublicKey, ({viewer, body}) =>
    registerPublicKey(context, viewer, body.publicKey),
  );
  router.handleRoute(routes.getProfile, ({viewer, params}) =>
    getPublicProfile(context, viewer, params.userId),
  );
}
