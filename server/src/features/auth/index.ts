import {routes} from '@samewhere/contract';
import {HOUR_MS} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {
  deleteExpiredNonces,
  revokeAppleToken,
  revokeAppleTokenJob,
  signInWithApple,
} from './appleSignIn';
import {
  consumeEmailCode,
  deleteExpiredCodes,
  sendEmailCode,
} from './emailCodes';
import {deleteExpiredPlaceholders} from './retainedSanctions';
import {deleteExpiredSessions, refreshSession, signOut} from './sessions';
import {signInWithIdentity} from './signIn';

export function registerAuthFeature({context, router, jobRunner}: FeatureHost) {
  router.handleRoute(routes.requestEmailCode, ({body, request}) =>
    sendEmailCode(context, {
      email: body.email,
      purpose: 'sign_in',
      ipAddress: request.ip,
    }),
  );
  router.handleRoute(routes.verifyEmailCode, async ({body}) => {
    await consumeEmailCode(context, {...body, purpose: 'sign_in'});
    return signInWithIdentity(context, {
      provider: 'email',
      subject: body.email,
    });
  });
  router.handleRoute(routes.signInWithApple, ({body}) =>
    signInWithApple(context, body),
  );
  router.handleRoute(routes.refreshSession, ({body}) =>
    refreshSession(context, body.refreshToken),
  );
  router.handleRoute(routes.signOut, ({body}) =>
    signOut(context, body.refreshToken),
  );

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
