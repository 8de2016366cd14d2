import {MINUTE_MS} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {sweepWaitingLists} from './placement';
import {registerGroupRoutes} from './routes';

export function registerGroupsFeature(host: FeatureHost) {
  const {context, jobRunner} = host;
  registerGroupRoutes(host);
  jobRunner.scheduleTask('sweep_group_waiting_lists', MINUTE_MS, () =>
    sweepWaitingLists(context),
  );
}
