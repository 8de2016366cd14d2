import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {
  createConversation,
  listConversations,
  previewConversation,
} from './service';
import {setUnreadCount} from './unread';

export function registerConversationRoutes({context, router}: FeatureHost) {
  router.handleRoute(routes.createConversation, ({viewer, body}) =>
    createConversation(context, {...body, viewerId: viewer.userId}),
  );
  router.handleRoute(routes.listConversations, ({viewer, query}) =>
    listConversations(context, viewer.userId, query),
  );
  router.handleRoute(routes.previewConversation, ({viewer, params}) =>
    previewConversation(context, {...params, viewerId: viewer.userId}),
  );
  router.handleRoute(
    routes.setConversationUnreadCount,
    ({viewer, params, body}) =>
      setUnreadCount(
        context,
        {...params, userId: viewer.userId},
        body.unreadCount,
      ),
  );
}
