import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../../infrastructure/featureHost';
import {countPendingEvents} from '../../events/eventLists';
import {
  countEscalatedMessages,
  listEscalatedMessages,
} from './escalatedMessages';
import {listLoggedActions} from './loggedActions';
import {getReportDetail} from './reportDetail';
import {countReportGroups, listReportGroups} from './reportGroups';
import {resolveHeldMessage} from './resolveHeldMessage';
import {resolveReport} from './resolveReport';
import {liftSuspension, listSuspensions, suspendUser} from './suspensions';

export function registerAdminRoutes({context, router}: FeatureHost) {
  router.handleRoute(routes.getAdminQueueCounts, async () => {
    const [events, reports, heldMessages] = await Promise.all([
      countPendingEvents(context.database, context.getCurrentTime()),
      countReportGroups(context.database),
      countEscalatedMessages(context),
    ]);
    return {events, reports, heldMessages};
  });
  router.handleRoute(routes.listReports, ({query}) =>
    listReportGroups(context, query),
  );
  router.handleRoute(routes.getReport, ({viewer, params}) =>
    getReportDetail(context, viewer.userId, params.reportId),
  );
  router.handleRoute(routes.resolveReport, ({viewer, params, body}) =>
    resolveReport(context, {...params, adminId: viewer.userId}, body),
  );
  router.handleRoute(routes.listEscalatedMessages, ({query}) =>
    listEscalatedMessages(context, query),
  );
  router.handleRoute(routes.resolveHeldMessage, ({viewer, params, body}) =>
    resolveHeldMessage(context, {...params, adminId: viewer.userId}, body),
  );
  router.handleRoute(routes.listSuspensions, ({query}) =>
    listSuspensions(context, query),
  );
  router.handleRoute(routes.suspendUser, ({viewer, params, body}) =>
    suspendUser(context, {...params, ...body, adminId: viewer.userId}),
  );
  router.handleRoute(routes.liftSuspension, ({viewer, params}) =>
    liftSuspension(context, {...params, adminId: viewer.userId}),
  );
  router.handleRoute(routes.listLoggedActions, ({query}) =>
    listLoggedActions(context, query),
  );
}
