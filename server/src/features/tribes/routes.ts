import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {getCallerKey} from './access';
import {
  closeCustomTribe,
  createCustomTribe,
  updateCustomTribe,
} from './customTribes';
import {getInvitePreview, resetInviteCode} from './invites';
import {listTribeMembers} from './memberList';
import {listDiscoverableTribes, listEventTribes} from './openTribes';
import {joinTribe, leaveTribe, setTribeMuted} from './ownMembership';
import {listOwnTribes} from './ownTribes';
import {getTribeDetails} from './tribeDetails';

export function registerTribeRoutes({context, router}: FeatureHost) {
  router.handleRoute(routes.listTribes, ({viewer, query}) =>
    listOwnTribes(context, viewer.userId, query),
  );
  router.handleRoute(routes.discoverTribes, ({viewer, query}) =>
    listDiscoverableTribes(context, viewer, query),
  );
  router.handleRoute(routes.listEventTribes, ({viewer, params, query}) =>
    listEventTribes(context, viewer.userId, params.eventId, query),
  );
  router.handleRoute(routes.getTribe, ({viewer, params}) =>
    getTribeDetails(context, context.database, params.tribeId, viewer.userId),
  );
  router.handleRoute(routes.listTribeMembers, input =>
    listTribeMembers(context, getCallerKey(input), input.query),
  );

  router.handleRoute(routes.createTribe, ({viewer, body}) =>
    createCustomTribe(context, viewer, body),
  );
  router.handleRoute(routes.updateTribe, input =>
    updateCustomTribe(context, getCallerKey(input), input.body),
  );
  router.handleRoute(routes.closeTribe, input =>
    closeCustomTribe(context, getCallerKey(input)),
  );

  router.handleRoute(routes.joinTribe, input =>
    joinTribe(context, getCallerKey(input), input.body?.inviteCode ?? null),
  );
  router.handleRoute(routes.updateTribeMembership, input =>
    setTribeMuted(context, getCallerKey(input), input.body.muted),
  );
  router.handleRoute(routes.leaveTribe, input =>
    leaveTribe(context, getCallerKey(input)),
  );

  router.handleRoute(routes.getTribeInvite, ({viewer, params}) =>
    getInvitePreview(context, viewer.userId, params.inviteCode),
  );
  router.handleRoute(routes.resetTribeInvite, input =>
    resetInviteCode(context, getCallerKey(input)),
  );
}
