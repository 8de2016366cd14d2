import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {usePlatform} from '../platform';
import {watchConnectivity} from './connectivity';
import {syncQueryCache} from './query/cacheSync';
import {createPersistOptions} from './query/persistence';
import {createQueryClient} from './query/queryClient';
import type {AccountSession} from './session/accountSession';
import {AccountSessionContext} from './session/SessionProvider';

/** Gives one account its own query cache and live connection. Render it with `key={account.userId}`. */
export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{account: AccountSession}>) {
  const {serverUrl} = usePlatform();
  const [queryClient] = useState(() => createQueryClient(account.realtime));
  const [persistOptions] = useState(() =>
    createPersistOptions(account.cacheStorage),
  );

  useEffect(
    () => syncQueryCache(queryClient, account.realtime),
    [queryClient, account],
  );
  useEffect(
    () => watchConnectivity(serverUrl, account.realtime),
    [serverUrl, account],
  );

  return (
    <AccountSessionContext value={account}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
        onSuccess={() => void queryClient.invalidateQueries()}>
        {children}
      </PersistQueryClientProvider>
    </AccountSessionContext>
  );
}
