import {HOUR_MS} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {
  announceEscalatedMessages,
  ESCALATION_CHECK_INTERVAL_MS,
} from './admin/escalatedMessages';
import {registerAdminRoutes} from './admin/routes';
import {eraseExpiredEvidence} from './reports/evidenceRetention';
import {registerSafetyRoutes} from './routes';

export function registerSafetyFeature(host: FeatureHost) {
  const {context, jobRunner} = host;
  registerSafetyRoutes(host);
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
