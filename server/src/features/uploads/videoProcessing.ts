import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  type InputAudioTrack,
  type InputVideoTrack,
} from 'mediabunny';
import {createUnsupportedMediaError, isParserError} from './errors';
import {copyPackets, type TrackCopy} from './packetCopy';
import {
  assertDuration,
  countPackets,
  measureTimeRange,
  readDisplaySize,
} from './videoInspection';

const BUFFER_BYTES = 2 ** 20;

// mediabunny reports defects of an input file on the console, outside the structured log.
Logging.level = LogLevel.Silent;

/**
 * Copies the primary video and audio tracks into a new fast-start MP4 without re-encoding.
 * Container metadata and other tracks, where phones record the location, are left out.
 */
export async function remuxVideo(sourcePath: string, targetPath: string) {
  const input = new Input({
    source: new FilePathSource(sourcePath, {
      maxCacheSize: 2 * BUFFER_BYTES,
      // A failed prefetch would otherwise end the process. A read that is needed reports its own failure.
      handleUnhandledError: () => {},
    }),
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
  const {startSeconds, durationSeconds} = await measureTimeRange(
    input,
    audioTrack ? [videoTrack, audioTrack] : [videoTrack],
  );
  assertDuration(durationSeconds);
  const size = await readDisplaySize(videoTrack);

  const copies = [await addVideoTrack(output, videoTrack)];
  if (audioTrack) {
    copies.push(await addAudioTrack(output, audioTrack));
  }

  await output.start();
  await copyPackets(copies, startSeconds);
  await output.finalize();
  return {...size, durationSeconds};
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
