import {routes} from '@samewhere/contract';
import {HOUR_MS} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {
  announceEscalatedMessages,
  ESCALATION_CHECK_INTERVAL_MS,
} from './admin/escalatedMessages';
import {registerAdminRoutes} from './admin/routes';
import {blockUser, listBlocks, unblockUser} from './blocks';
import {createReport} from './reports/createReport';
import {eraseExpiredEvidence} from './reports/evidenceRetention';

export function registerSafetyFeature(host: FeatureHost) {
  const {context, router, jobRunner} = host;
  router.handleRoute(routes.blockUser, ({viewer, params}) =>
    blockUser(context, {viewerId: viewer.userId, userId: params.userId}),
  );
  router.handleRoute(routes.unblockUser, ({viewer, params}) =>
    unblockUser(context, {viewerId: viewer.userId, userId: params.userId}),
  );
  router.handleRoute(routes.listBlocks, ({viewer, query}) =>
    listBlocks(context, viewer.userId, query),
  );
  router.handleRoute(routes.createReport, ({viewer, body}) =>
    createReport(context, viewer, body),
  );
  registerAdminRoutes(host);

  jobRunner.scheduleTask(
    'announce_escalated_messages',
    ESCALATION_CHECK_INTERVAL_MS,
    () => announceEscalatedMessages(context),
  );
  jobRunner.scheduleTask('erase_expired_evidence', HOUR_MS, () =>
    eraseExpiredEvidence(context),
  );
}
