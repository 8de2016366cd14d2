import type {KeyValueStorage, SecureStorage} from '../../../platform/types';
import type {ApiClient} from '../../../services/api/apiClient';
import type {RealtimeClient} from '../../../services/realtimeClient';
import type {KeyPair, Sodium} from '../crypto/sodium';
import type {History} from './history';
import type {MessagingStore} from './state';

export interface MessagingDependencies {
  userId: string;
  apiClient: ApiClient;
  realtime: RealtimeClient;
  secureStorage: SecureStorage;
  /** Must be scoped to the account. */
  durableStorage: KeyValueStorage;
  loadSodium(): Promise<Sodium>;
  /** Milliseconds since the epoch. */
  getCurrentTime(): number;
  /** Receives failures of background work, other than refusals and network errors. */
  reportError(error: Error): void;
}

/** What the engine's parts receive once the keys and the peer records are loaded. */
export interface MessagingContext extends MessagingDependencies {
  sodium: Sodium;
  keyPair: KeyPair;
  /** `keyPair.publicKey` in base64. */
  publicKey: string;
  history: History;
  store: MessagingStore;
  ensureKeyRegistered(): Promise<void>;
}
