import {ApiError, UPLOAD_LIMITS} from '@samewhere/contract';
import type {Input, InputTrack, InputVideoTrack} from 'mediabunny';
import {createUnsupportedMediaError} from './errors';

/** A camera that is told to stop at the limit overshoots it by a few frames. */
const DURATION_TOLERANCE_SECONDS = 0.5;
/** Opus's shortest packet is 2.5 ms, and slow-motion video has 240 frames a second. */
const MAX_PACKET_COUNT = 410 * UPLOAD_LIMITS.maxVideoSeconds;
/** The parser reads a truncated file as a shorter video. Headers of complete files can also be slightly off. */
const MIN_DECLARED_DURATION_RATIO = 0.9;
const MAX_SIDE_PIXELS = 8192;

export async function measureTimeRange(input: Input, tracks: InputTrack[]) {
  // Negative timestamps are kept: they mark frames that were trimmed off and must stay unplayed.
  const startSeconds = Math.max(await input.getFirstTimestamp(tracks), 0);
  const endSeconds = await input.computeDuration(tracks);
  const declaredEndSeconds = (await input.getDurationFromMetadata(tracks)) ?? 0;
  if (endSeconds <= declaredEndSeconds * MIN_DECLARED_DURATION_RATIO) {
    throw createUnsupportedMediaError('an incomplete video');
  }
  return {startSeconds, durationSeconds: endSeconds - startSeconds};
}

export function assertDuration(durationSeconds: number) {
  if (
    durationSeconds >
    UPLOAD_LIMITS.maxVideoSeconds + DURATION_TOLERANCE_SECONDS
  ) {
    throw new ApiError(
      'video_too_long',
      `a video must be at most ${UPLOAD_LIMITS.maxVideoSeconds} s long, received ${durationSeconds.toFixed(1)} s`,
      {field: 'file'},
    );
  }
}

export async function countPackets(track: InputTrack) {
  const {packetCount} = await track.computePacketStats(MAX_PACKET_COUNT + 1);
  if (packetCount > MAX_PACKET_COUNT) {
    throw createUnsupportedMediaError(
      `a track of more than ${MAX_PACKET_COUNT} packets`,
    );
  }
  return packetCount;
}

export async function readDisplaySize(track: InputVideoTrack) {
  const width = await track.getDisplayWidth();
  const height = await track.getDisplayHeight();
  if (![width, height].every(side => side >= 1 && side <= MAX_SIDE_PIXELS)) {
    throw createUnsupportedMediaError(
      `${width}x${height} pixels, outside 1 to ${MAX_SIDE_PIXELS} a side`,
    );
  }
  return {width, height};
}
