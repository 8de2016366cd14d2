import {ApiError, type Session} from '@samewhere/contract';
import {createStore} from 'zustand/vanilla';
import {createApiClient} from '../api/apiClient';
import {
  createAccountSession,
  type AccountSession,
  type SessionPlatform,
} from './accountSession';
import {loadSession, saveSession} from './sessionStorage';

export interface SessionState {
  isRestored: boolean;
  account: AccountSession | null;
  /** Why the server ended the last session or, while `account` is set, suspended it. */
  refusal: ApiError | null;
}

export type SessionManager = ReturnType<typeof createSessionManager>;

const DELETION_NOTICE = new ApiError(
  'unauthenticated',
  'the account was deleted',
  {rule: 'account_deleted'},
);

function isDeletionNotice(error: unknown) {
  return (
    error instanceof ApiError &&
    error.details.rule === DELETION_NOTICE.details.rule
  );
}

export function createSessionManager(platform: SessionPlatform) {
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    account: null,
    refusal: null,
  }));

  function openAccount(session: Session) {
    return createAccountSession(platform, session, error => {
      if (error.statusCode === 401) {
        void closeAccount(error);
      } else if (error.code === 'suspended') {
        store.setState({refusal: error});
      }
    });
  }

  async function closeAccount(refusal: ApiError | null) {
    const {account} = store.getState();
    store.setState({account: null, refusal});
    await account?.closeSession();
    if (isDeletionNotice(refusal)) {
      await account?.eraseAccountData();
    }
  }

  return {
    store,
    publicApiClient: createApiClient(platform.serverUrl),
    async restoreSession() {
      const session = await loadSession(platform.secureStorage);
      store.setState({
        isRestored: true,
        account: session && openAccount(session),
      });
    },
    async signIn(session: Session) {
      await saveSession(platform.secureStorage, session);
      store.setState({account: openAccount(session), refusal: null});
    },
    signOut: () => closeAccount(null),
    /** Rejects with `suspended` unless the suspension has been lifted. */
    async recheckSuspension() {
      await store.getState().account?.apiClient.getAccount();
      store.setState({refusal: null});
    },
    async deleteAccount({eraseMessages}: {eraseMessages: boolean}) {
      try {
        await store.getState().account?.apiClient.deleteAccount({
          query: {eraseMessages: String(eraseMessages)},
        });
      } catch (error) {
        // A retry after a lost response finds the account gone.
        if (!isDeletionNotice(error)) {
          throw error;
        }
      }
      await closeAccount(DELETION_NOTICE);
    },
  };
}
