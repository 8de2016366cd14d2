import {routes} from '@samewhere/contract';
import {MINUTE_MS} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {getSmallGroup} from './groupState';
import {sweepWaitingLists} from './placement';
import {leaveSmallGroup, requestSmallGroup} from './service';

export function registerGroupsFeature({
  context,
  router,
  jobRunner,
}: FeatureHost) {
  router.handleRoute(routes.getSmallGroup, ({viewer, params}) =>
    getSmallGroup(context, {...params, userId: viewer.userId}),
  );
  router.handleRoute(routes.requestSmallGroup, ({viewer, params}) =>
    requestSmallGroup(context, {...params, userId: viewer.userId}),
  );
  router.handleRoute(routes.leaveSmallGroup, ({viewer, params}) =>
    leaveSmallGroup(context, {...params, userId: viewer.userId}),
  );
  jobRunner.scheduleTask('sweep_group_waiting_lists', MINUTE_MS, () =>
    sweepWaitingLists(context),
  );
}
