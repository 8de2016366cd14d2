import {useCallback} from 'react';
import {useToast} from '../../ui';
import type {MessagingEngine} from './engine/messagingEngine';
import {useMessagingEngine} from './MessagingProvider';

export const STORAGE_FAILURE_MESSAGE =
  "Couldn't save that on this phone. Check your free space.";

/** Returns a function that changes the local history and offers Retry if the phone's storage fails. */
export function useLocalWrite() {
  const engine = useMessagingEngine();
  const {showToast} = useToast();
  return useCallback(
    function runWrite(write: (engine: MessagingEngine) => Promise<unknown>) {
      write(engine).catch(() =>
        showToast(STORAGE_FAILURE_MESSAGE, {
          tone: 'danger',
          action: {label: 'Retry', onPress: () => runWrite(write)},
        }),
      );
    },
    [engine, showToast],
  );
}
