import type {TribeMessage} from '@samewhere/contract';
import {isRetryableError} from '../../../services/api/isRetryableError';
import {createDelayedTask} from './delayedTask';
import type {ChatDependencies} from './dependencies';

/** Bounds the database writes of a busy tribe's readers. Leaving the chat sends the marker at once. */
export const READ_MARKER_INTERVAL_MS = 10_000;

type ReadPosition = Pick<TribeMessage, 'id' | 'sequence'>;

/** Tracks how far the user has read each tribe, and reports it to the server at a limited rate. */
export function createReadMarkers({
  realtime,
  clock,
}: Pick<ChatDependencies, 'realtime' | 'clock'>) {
  const positions = new Map<string, ReadPosition>();
  const unsentTribeIds = new Set<string>();
  const sendTask = createDelayedTask(clock, flushMarkers);
  let nextSendAtMs = 0;

  async function sendMarker(tribeId: string, {id: messageId}: ReadPosition) {
    unsentTribeIds.delete(tribeId);
    nextSendAtMs = clock.getTimeMs() + READ_MARKER_INTERVAL_MS;
    await realtime
      .sendEvent('tribe:read', {tribeId, messageId})
      .catch(error => {
        if (isRetryableError(error)) {
          unsentTribeIds.add(tribeId);
        }
      });
  }

  /** Sends every marker that the server has not acknowledged. Resolves to whether there was one. */
  async function flushMarkers() {
    sendTask.cancelRun();
    const results = await Promise.all(
      [...positions]
        .filter(([tribeId]) => unsentTribeIds.has(tribeId))
        .map(([tribeId, position]) => sendMarker(tribeId, position)),
    );
    return results.length > 0;
  }

  const getReadSequence = (tribeId: string) =>
    positions.get(tribeId)?.sequence ?? 0;

  return {
    flushMarkers,
    getReadSequence,
    markRead(tribeId: string, {id, sequence}: ReadPosition) {
      if (sequence > getReadSequence(tribeId)) {
        positions.set(tribeId, {id, sequence});
        unsentTribeIds.add(tribeId);
        sendTask.scheduleRun(Math.max(0, nextSendAtMs - clock.getTimeMs()));
      }
    },
    /** Call when a chat leaves the screen. The next chat's first marker is then sent without a delay. */
    finishReading() {
      const result = flushMarkers();
      nextSendAtMs = 0;
      return result;
    },
  };
}
