import {useMutation, useQuery} from '@tanstack/react-query';
import {v4 as generateUuid} from 'uuid';
import {usePlatform} from '../../platform';
import {useApiClient, useSessionManager} from '../../services';
import {prefillOnboardingName} from '../onboarding/onboardingDraft';
import {useServerInfoQuery} from '../settings/queries';

export function useRequestCodeMutation() {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (email: string) => apiClient.requestEmailCode({body: {email}}),
  });
}

export function useVerifyCodeMutation(email: string) {
  const apiClient = useApiClient();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async (code: string) =>
      sessionManager.signIn(
        await apiClient.verifyEmailCode({body: {email, code}}),
      ),
  });
}

/** True when both the phone and the server support it. */
export function useIsAppleSignInAvailable() {
  const {appleSignIn} = usePlatform();
  const {data: serverInfo} = useServerInfoQuery();
  const {data: isSupportedByPhone} = useQuery({
    queryKey: ['system', 'appleSignIn'],
    queryFn: () => appleSignIn.isAvailable(),
  });
  return Boolean(serverInfo?.supportsAppleSignIn && isSupportedByPhone);
}

export function useAppleSignInMutation() {
  const {appleSignIn, keyValueStorage} = usePlatform();
  const apiClient = useApiClient();
  const sessionManager = useSessionManager();
  return useMutation({
    async mutationFn() {
      const nonce = generateUuid();
      const credential = await appleSignIn.requestCredential(nonce);
      if (!credential) {
        return;
      }
      const {givenName, ...tokens} = credential;
      const session = await apiClient.signInWithApple({
        body: {...tokens, nonce},
      });
      if (givenName) {
        await prefillOnboardingName(keyValueStorage, session.userId, givenName);
      }
      await sessionManager.signIn(session);
    },
  });
}
