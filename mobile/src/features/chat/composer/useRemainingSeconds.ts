import {useCurrentTime} from '../../../services';

/** Counts down to `endTimeMs`, rendering once a second until it reaches 0. */
export function useRemainingSeconds(endTimeMs: number) {
  const now = useCurrentTime(endTimeMs > Date.now() ? 1000 : null);
  return Math.max(0, Math.ceil((endTimeMs - now.getTime()) / 1000));
}
