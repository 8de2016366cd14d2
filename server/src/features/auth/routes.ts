import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {signInWithApple} from './appleSignIn';
import {consumeEmailCode, sendEmailCode} from './emailCodes';
import {refreshSession, signOut} from './sessions';
import {signInWithIdentity} from './signIn';

export function registerAuthRoutes({context, router}: FeatureHost) {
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
}
