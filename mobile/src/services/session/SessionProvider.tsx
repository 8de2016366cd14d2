import {QueryClientProvider} from '@tanstack/react-query';
import {Image} from 'expo-image';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {useStore} from 'zustand';
import {usePlatform} from '../../platform';
import {createQueryClient} from '../query/queryClient';
import {useRequiredContext} from '../useRequiredContext';
import type {AccountSession} from './accountSession';
import {createSessionManager, type SessionManager} from './sessionManager';

const SessionManagerContext = createContext<SessionManager | null>(null);

/** Provided around the signed-in screens, so that they keep their account until they unmount. */
export const AccountSessionContext = createContext<AccountSession | null>(null);

export function SessionProvider({children}: PropsWithChildren) {
  const platform = usePlatform();
  const [sessionManager] = useState(() => createSessionManager(platform));
  // Serves the screens outside an account; each account gets its own client.
  const [publicQueryClient] = useState(createQueryClient);

  const [restoreError, setRestoreError] = useState<Error>();

  useEffect(() => {
    sessionManager.restoreSession().catch(setRestoreError);
    return sessionManager.store.subscribe(({account}, previous) => {
      // The image cache is shared by all accounts on the phone.
      if (previous.account && !account) {
        void Promise.allSettled([
          Image.clearMemoryCache(),
          Image.clearDiskCache(),
        ]);
      }
    });
  }, [sessionManager]);

  // The keychain can fail temporarily. The error boundary reports that and offers a restart.
  if (restoreError) {
    throw restoreError;
  }

  return (
    <SessionManagerContext value={sessionManager}>
      <QueryClientProvider client={publicQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionManagerContext>
  );
}

export function useSessionManager() {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState() {
  return useStore(useSessionManager().store);
}

export function useAccountSession() {
  return useRequiredContext(AccountSessionContext, 'AccountSessionContext');
}

/** The account's client, or the public one on signed-out screens. */
export function useApiClient() {
  const {publicApiClient} = useSessionManager();
  return use(AccountSessionContext)?.apiClient ?? publicApiClient;
}
