import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {getBadges, listNotifications, markNotificationsRead} from './service';

export function registerNotificationRoutes({context, router}: FeatureHost) {
  router.handleRoute(routes.getBadges, ({viewer}) =>
    getBadges(context, viewer.userId),
  );
  router.handleRoute(routes.listNotifications, ({viewer, query}) =>
    listNotifications(context, viewer.userId, query),
  );
  router.handleRoute(routes.markNotificationsRead, ({viewer, body}) =>
    markNotificationsRead(context, viewer.userId, body.notificationIds),
  );
}
