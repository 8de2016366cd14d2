import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {markSubjectNotificationsRead} from '../notifications/createNotifications';
import {getConnection, listConnections} from './disclosedConnections';
import {answerConnection, endConnection, requestConnection} from './service';

export function registerConnectionRoutes({context, router}: FeatureHost) {
  const {database} = context;
  router.handleRoute(routes.createConnection, ({viewer, body}) =>
    database.runTransaction(transaction =>
      requestConnection(context, transaction, {
        ...body,
        viewerId: viewer.userId,
      }),
    ),
  );
  router.handleRoute(routes.listConnections, ({viewer, query}) =>
    listConnections(context, viewer.userId, query),
  );
  router.handleRoute(routes.getConnection, ({viewer, params}) =>
    getConnection(context, database, {...params, viewerId: viewer.userId}),
  );
  router.handleRoute(routes.answerConnection, ({viewer, params, body}) =>
    answerConnection(
      context,
      {...params, viewerId: viewer.userId},
      body.status,
    ),
  );
  router.handleRoute(routes.markConnectionSeen, ({viewer, params}) =>
    markSubjectNotificationsRead(context, database, {
      userId: viewer.userId,
      type: 'connection',
      refId: params.connectionId,
    }),
  );
  router.handleRoute(routes.endConnection, ({viewer, params}) =>
    endConnection(context, {...params, viewerId: viewer.userId}),
  );
}
