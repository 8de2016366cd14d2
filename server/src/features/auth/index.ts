import {HOUR_MS} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {
  deleteExpiredNonces,
  revokeAppleToken,
  revokeAppleTokenJob,
} from './appleSignIn';
import {deleteExpiredCodes} from './emailCodes';
import {deleteExpiredPlaceholders} from './retainedSanctions';
import {registerAuthRoutes} from './routes';
import {deleteExpiredSessions} from './sessions';

export function registerAuthFeature(host: FeatureHost) {
  const {context, jobRunner} = host;
  registerAuthRoutes(host);
  jobRunner.handleJob(revokeAppleTokenJob, ({encryptedToken}) =>
    revokeAppleToken(context, encryptedToken),
  );
  jobRunner.scheduleTask('purge_credentials', HOUR_MS, async () => {
    await deleteExpiredCodes(context);
    await deleteExpiredNonces(context);
    await deleteExpiredSessions(context);
    await deleteExpiredPlaceholders(context);
  });
}
