import {formatCount} from './counts';

/** "0:24", "12:05": a video length or a countdown. */
export function formatClockDuration(seconds: number) {
  const totalSeconds = Math.max(0, Math.round(seconds));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** "30s", "42 min", "1 hour", "7 days". Seconds and minutes round up; hours and days round to the nearest. */
export function formatDuration(seconds: number) {
  const totalSeconds = Math.max(0, Math.ceil(seconds));
  if (totalSeconds < 60) {
    return `${totalSeconds}s`;
  }
  const minutes = Math.ceil(totalSeconds / 60);
  if (minutes < 60) {
    return `${minutes} min`;
  }
  const hours = Math.round(minutes / 60);
  return hours < 24
    ? formatCount(hours, 'hour')
    : formatCount(Math.round(hours / 24), 'day');
}
