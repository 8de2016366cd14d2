import {ensureAccountKeys} from '../crypto/accountKeys';
import {encodeBase64} from '../crypto/bytes';
import {createEncryptedStorage} from '../crypto/encryptedStorage';
import type {MessagingContext, MessagingDependencies} from './context';
import {createHistory} from './history';
import {createHistoryRows} from './historyRows';
import type {MessagingStore} from './state';

/** Shares one run of `operation` among all callers. After a failure, the next call runs it again. */
function memoizeSuccess<Result>(operation: () => Promise<Result>) {
  let result: Promise<Result> | undefined;
  return () =>
    (result ??= operation().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}

/**
 * Registering a key revokes the account's other sessions. A valid session therefore finds a different
 * key only after onboarding or a new sign-in, and an ordinary launch uploads nothing.
 */
async function registerPublicKey(
  {apiClient}: MessagingDependencies,
  publicKey: string,
) {
  const {profile} = await apiClient.getAccount();
  if (profile?.publicKey !== publicKey) {
    await apiClient.registerPublicKey({body: {publicKey}});
  }
}

/** Returns a function that loads the keys and the peer records on its first call. Loading needs no network. */
export function createContextLoader(
  dependencies: MessagingDependencies,
  store: MessagingStore,
) {
  const {userId, secureStorage, durableStorage, loadSodium} = dependencies;
  return memoizeSuccess(async (): Promise<MessagingContext> => {
    const sodium = await loadSodium();
    const keys = await ensureAccountKeys(sodium, secureStorage, userId);
    const publicKey = encodeBase64(sodium, keys.publicKey);
    const rows = createHistoryRows(
      createEncryptedStorage(sodium, keys, durableStorage),
    );
    store.setState({peers: await rows.readPeerRecords(), isLoaded: true});
    return {
      ...dependencies,
      sodium,
      keyPair: keys,
      publicKey,
      store,
      history: createHistory(rows, store),
      ensureKeyRegistered: memoizeSuccess(() =>
        registerPublicKey(dependencies, publicKey),
      ),
    };
  });
}
