import {useEffect, useState} from 'react';
import {useServerEvent} from '../../../services';

/** A typing member repeats the signal at this interval, and is shown for a little longer. */
export const TYPING_SIGNAL_INTERVAL_MS = 4000;
const TYPING_DISPLAY_MS = 6000;

/** The members who are typing, in the order in which they began. */
export function useTypingUserIds(tribeId: string) {
  const [expiryTimes, setExpiryTimes] = useState<ReadonlyMap<string, number>>(
    new Map(),
  );

  function removeUsers(
    isFinished: (userId: string, expiresAtMs: number) => boolean,
  ) {
    setExpiryTimes(times => {
      const remaining = [...times].filter(entry => !isFinished(...entry));
      return remaining.length < times.size ? new Map(remaining) : times;
    });
  }

  useServerEvent('tribe:typing', signal => {
    if (signal.tribeId === tribeId) {
      setExpiryTimes(times =>
        new Map(times).set(signal.userId, Date.now() + TYPING_DISPLAY_MS),
      );
    }
  });
  useServerEvent('tribe:message', batch => {
    if (batch.tribeId === tribeId && expiryTimes.size > 0) {
      removeUsers(userId =>
        batch.messages.some(({senderId}) => senderId === userId),
      );
    }
  });
  useEffect(() => {
    if (expiryTimes.size > 0) {
      const firstExpiryMs = Math.min(...expiryTimes.values());
      const timer = setTimeout(
        () =>
          removeUsers((_userId, expiresAtMs) => expiresAtMs <= firstExpiryMs),
        firstExpiryMs - Date.now(),
      );
      return () => clearTimeout(timer);
    }
  }, [expiryTimes]);

  return [...expiryTimes.keys()];
}
