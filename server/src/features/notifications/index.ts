import {routes} from '@samewhere/contract';
import {DAY_MS} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {
  deleteExpiredNotifications,
  getBadges,
  listNotifications,
  markNotificationsRead,
} from './service';

export function registerNotificationsFeature({
  context,
  router,
  jobRunner,
}: FeatureHost) {
  router.handleRoute(routes.getBadges, ({viewer}) =>
    getBadges(context, viewer.userId),
  );
  router.handleRoute(routes.listNotifications, ({viewer, query}) =>
    listNotifications(context, viewer.userId, query),
  );
  router.handleRoute(routes.markNotificationsRead, ({viewer, body}) =>
    markNotificationsRead(context, viewer.userId, body.notificationIds),
  );
  jobRunner.scheduleTask('delete_expired_notifications', DAY_MS, () =>
    deleteExpiredNotifications(context),
  );
}
