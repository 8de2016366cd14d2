import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {blockUser, listBlocks, unblockUser} from './blocks';
import {createReport} from './reports/createReport';

export function registerSafetyRoutes({context, router}: FeatureHost) {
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
}
