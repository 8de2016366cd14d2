import {ApiError, type Session} from '@samewhere/contract';
import type {Platform} from '../../platform/types';
import {createApiClient} from '../api/apiClient';
import {createRealtimeClient} from '../realtimeClient';
import {createAccountStorages, getAccountSecretsKey} from '../storage';
import {createCredentials} from './credentials';
import {deleteSession, saveSession} from './sessionStorage';

export type SessionPlatform = Pick<
  Platform,
  'serverUrl' | 'secureStorage' | 'keyValueStorage'
>;
export type AccountSession = ReturnType<typeof createAccountSession>;

/** Creates the clients and storage of one signed-in account. Nothing in it is shared with another account. */
export function createAccountSession(
  platform: SessionPlatform,
  session: Session,
  onRefusal: (error: ApiError) => void,
) {
  const {serverUrl, keyValueStorage, secureStorage} = platform;
  const {userId} = session;
  const publicApiClient = createApiClient(serverUrl);
  let isClosed = false;

  const credentials = createCredentials(session, {
    async refreshSession(refreshToken) {
      const refreshedSession = await publicApiClient.refreshSession({
        body: {refreshToken},
      });
      if (!isClosed) {
        await saveSession(secureStorage, refreshedSession);
      }
      return refreshedSession;
    },
    reportRefusal(error) {
      if (!isClosed && error instanceof ApiError) {
        onRefusal(error);
      }
    },
  });
  const realtime = createRealtimeClient(serverUrl, credentials);
  const storages = createAccountStorages(keyValueStorage, userId);

  return {
    ...storages,
    userId,
    realtime,
    apiClient: createApiClient(serverUrl, credentials),
    async closeSession() {
      isClosed = true;
      realtime.disconnectSocket();
      // Signing out works offline too: the phone forgets the token, which then expires.
      publicApiClient
        .signOut({body: {refreshToken: credentials.getRefreshToken()}})
        .catch(() => {});
      await Promise.all([
        deleteSession(secureStorage),
        storages.cacheStorage.destroy(),
      ]);
    },
    async eraseAccountData() {
      await Promise.all([
        storages.durableStorage.destroy(),
        secureStorage.removeItem(getAccountSecretsKey(userId)),
      ]);
    },
  };
}
