import {useCallback} from 'react';
import {useRunWithRetry} from '../../queryViews';
import type {MessagingEngine} from './engine/messagingEngine';
import {useMessagingEngine} from './MessagingProvider';

export const STORAGE_FAILURE_MESSAGE =
  "Couldn't save that on this phone. Check your free space.";

const describeStorageFailure = () => STORAGE_FAILURE_MESSAGE;

/** Returns a function that changes the local history and offers Retry if the phone's storage fails. */
export function useLocalWrite() {
  const engine = useMessagingEngine();
  const runWithRetry = useRunWithRetry(describeStorageFailure);
  return useCallback(
    (write: (engine: MessagingEngine) => Promise<unknown>) =>
      runWithRetry(() => write(engine)),
    [engine, runWithRetry],
  );
}
