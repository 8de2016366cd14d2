import type {Unsubscribe} from '../../../platform/types';
import type {Clock} from './dependencies';

/** Runs `task` once for any number of `schedule` calls within the delay. */
export function createDelayedTask(clock: Clock, task: () => unknown) {
  let cancelTimer: Unsubscribe | null = null;

  function cancel() {
    cancelTimer?.();
    cancelTimer = null;
  }

  /** Runs the task now if it is scheduled. */
  function flush() {
    if (cancelTimer) {
      cancel();
      task();
    }
  }

  function schedule(delayMs: number) {
    cancelTimer ??= clock.startTimer(flush, delayMs);
  }

  return {schedule, flush, cancel};
}
