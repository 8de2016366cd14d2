import type {Upload} from '@samewhere/contract';
import type {
  KeyValueStorage,
  PickedFile,
  Unsubscribe,
} from '../../../platform/types';
import type {ApiClient} from '../../../services/api/apiClient';
import type {RealtimeClient} from '../../../services/realtimeClient';

export interface Clock {
  getTimeMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** The transport, storage and clock of the chat client. */
export interface ChatDependencies {
  userId: string;
  apiClient: Pick<
    ApiClient,
    | 'listTribeMessages'
    | 'listTribeChanges'
    | 'getTribeMessage'
    | 'listTribeSenders'
  >;
  realtime: Pick<
    RealtimeClient,
    'sendEvent' | 'subscribeToEvent' | 'subscribeToConnect'
  >;
  uploadFile(
    file: PickedFile,
    options: {signal: AbortSignal; onProgress(fraction: number): void},
  ): Promise<Upload>;
  cacheStorage: KeyValueStorage;
  durableStorage: KeyValueStorage;
  clock: Clock;
  /** Receives storage failures, after which the chat continues from memory. */
  reportError(error: Error): void;
}
