import type {Unsubscribe} from '../../../platform/types';
import type {Clock} from './dependencies';

/** Runs `task` once for any number of `scheduleRun` calls within the delay. */
export function createDelayedTask(clock: Clock, task: () => unknown) {
  let cancelTimer: Unsubscribe | null = null;

  function cancelRun() {
    cancelTimer?.();
    cancelTimer = null;
  }

  /** Runs the task now if it is scheduled. */
  function flushRun() {
    if (cancelTimer) {
      cancelRun();
      task();
    }
  }

  function scheduleRun(delayMs: number) {
    cancelTimer ??= clock.startTimer(flushRun, delayMs);
  }

  return {scheduleRun, flushRun, cancelRun};
}
