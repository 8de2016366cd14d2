import {QueryClientProvider} from '@tanstack/react-query';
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

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  return (
    <SessionManagerContext value={sessionManager}>
      <QueryClientProvider client={publicQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionManagerContext>
  );
}

export function useSessionManager() {
  const sessionManager = use(SessionManagerContext);
  if (!sessionManager) {
    throw new Error('useSessionManager requires a SessionProvider ancestor');
  }
  return sessionManager;
}

export function useSessionState() {
  return useStore(useSessionManager().store);
}

export function useAccountSession() {
  const account = use(AccountSessionContext);
  if (!account) {
    throw new Error('useAccountSession requires a signed-in account');
  }
  return account;
}

/** The account's client, or the public one on signed-out screens. */
export function useApiClient() {
  const {publicApiClient} = useSessionManager();
  return use(AccountSessionContext)?.apiClient ?? publicApiClient;
}
