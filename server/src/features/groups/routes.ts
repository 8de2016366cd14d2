import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {getSmallGroup} from './groupState';
import {leaveSmallGroup, requestSmallGroup} from './service';

export function registerGroupRoutes({context, router}: FeatureHost) {
  router.handleRoute(routes.getSmallGroup, ({viewer, params}) =>
    getSmallGroup(context, {...params, userId: viewer.userId}),
  );
  router.handleRoute(routes.requestSmallGroup, ({viewer, params}) =>
    requestSmallGroup(context, {...params, userId: viewer.userId}),
  );
  router.handleRoute(routes.leaveSmallGroup, ({viewer, params}) =>
    leaveSmallGroup(context, {...params, userId: viewer.userId}),
  );
}
