import {ApiError, UPLOAD_LIMITS} from '@samewhere/contract';
import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
} from 'mediabunny';
import {createUnsupportedMediaError, isParserError} from './errors';
import {copyPackets, type TrackCopy} from './packetCopy';

/** A camera that is told to stop at the limit overshoots it by a few frames. */
const DURATION_TOLERANCE_SECONDS = 0.5;
/** Opus's shortest packet is 2.5 ms, and slow-motion video has 240 frames a second. */
const MAX_PACKET_COUNT = 410 * UPLOAD_LIMITS.maxVideoSeconds;
const BUFFER_BYTES = 2 ** 20;

/**
 * Copies the primary video and audio tracks into a new fast-start MP4 without re-encoding.
 * Container metadata and other tracks, where phones record the location, are left out.
 */
export async function remuxVideo(sourcePath: string, targetPath: string) {
  const input = new Input({
    source: new FilePathSource(sourcePath, {maxCacheSize: 2 * BUFFER_BYTES}),
    formats: [MP4, QTFF, WEBM],
  });
  const output = new Output({
    target: new FilePathTarget(targetPath, {chunkSize: BUFFER_BYTES}),
    format: new Mp4OutputFormat({fastStart: 'reserve'}),
  });
  try {
    return await copyPrimaryTracks(input, output);
  } catch (error) {
    await output.cancel();
    throw isParserError(error)
      ? createUnsupportedMediaError('a video that cannot be read')
      : error;
  } finally {
    input.dispose();
  }
}

async function copyPrimaryTracks(input: Input, output: Output) {
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  if (!videoTrack) {
    throw createUnsupportedMediaError('a file without a video track');
  }
  const copies = [await addVideoTrack(output, videoTrack)];
  if (audioTrack) {
    copies.push(await addAudioTrack(output, audioTrack));
  }
  const tracks = copies.map(copy => copy.track);
  // Negative timestamps are kept: they mark frames that were trimmed off and must stay unplayed.
  const startSeconds = Math.max(await input.getFirstTimestamp(tracks), 0);
  const durationSeconds = (await input.computeDuration(tracks)) - startSeconds;
  assertDuration(durationSeconds);

  await output.start();
  await copyPackets(copies, startSeconds);
  await output.finalize();
  return {
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
    durationSeconds,
  };
}

function assertDuration(durationSeconds: number) {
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

async function addVideoTrack(
  output: Output,
  track: InputVideoTrack,
): Promise<TrackCopy> {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) {
    throw createUnsupportedMediaError('an unknown video codec');
  }
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, {
    rotation: await track.getRotation(),
    flip: await track.getFlip(),
    maximumPacketCount: await countPackets(track),
  });
  return {track, writePacket: packet => source.add(packet, {decoderConfig})};
}

async function addAudioTrack(
  output: Output,
  track: InputAudioTrack,
): Promise<TrackCopy> {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) {
    throw createUnsupportedMediaError('an unknown audio codec');
  }
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source, {maximumPacketCount: await countPackets(track)});
  return {track, writePacket: packet => source.add(packet, {decoderConfig})};
}

async function countPackets(track: InputTrack) {
  const {packetCount} = await track.computePacketStats(MAX_PACKET_COUNT + 1);
  if (packetCount > MAX_PACKET_COUNT) {
    throw createUnsupportedMediaError(
      `a track of more than ${MAX_PACKET_COUNT} packets`,
    );
  }
  return packetCount;
}
