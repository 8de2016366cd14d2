import {DAY_MS} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerNotificationRoutes} from './routes';
import {deleteExpiredNotifications} from './service';

export function registerNotificationsFeature(host: FeatureHost) {
  const {context, jobRunner} = host;
  registerNotificationRoutes(host);
  jobRunner.scheduleTask('delete_expired_notifications', DAY_MS, () =>
    deleteExpiredNotifications(context),
  );
}
