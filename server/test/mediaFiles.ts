import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
  type Rotation,
} from 'mediabunny';
import sharp from 'sharp';
import {createH264Encoder} from './h264';
import type {HttpApi} from './httpApi';

/** The invented ISO 6709 location that `hasLocation` writes into a video. */
export const VIDEO_LOCATION = '+12.3456-065.4321/';

interface PhotoOptions {
  format?: 'jpeg' | 'png' | 'webp' | 'gif';
  width?: number;
  height?: number;
  /** A CSS colour. The top-left quarter is always red, which makes the orientation visible. */
  color?: string;
  /** EXIF orientation, 1 to 8. */
  orientation?: number;
  hasLocation?: boolean;
}

export function createPhotoFile({
  format = 'jpeg',
  width = 400,
  height = 300,
  color = 'blue',
  orientation = 1,
  hasLocation = false,
}: PhotoOptions = {}) {
  const marker = {
    width: Math.ceil(width / 2),
    height: Math.ceil(height / 2),
    channels: 3,
    background: 'red',
  } as const;
  const location = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '12/1 20/1 44/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '65/1 25/1 55/1',
  };
  return sharp({create: {width, height, channels: 4, background: color}})
    .composite([{input: {create: marker}, gravity: 'northwest'}])
    .withMetadata({orientation})
    .withExifMerge(hasLocation ? {IFD3: location} : {})
    .toFormat(format)
    .toBuffer();
}

export async function uploadPhoto({api}: {api: HttpApi}) {
  return api.uploadFile(await createPhotoFile());
}

/** Returns the file type box that identifies HEIC, followed by padding. */
export function createHeicFile() {
  return Buffer.concat([
    Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    Buffer.alloc(8192),
  ]);
}

interface VideoOptions {
  container?: 'mp4' | 'mov' | 'webm';
  durationSeconds?: number;
  rotation?: Rotation;
  hasAudio?: boolean;
  hasLocation?: boolean;
  /** Pads an MP4 or MOV to slightly more than this size. */
  minByteCount?: number;
}

const VIDEO_SIZE = {width: 96, height: 64};
const FRAMES_PER_SECOND = 5;
const OUTPUT_FORMATS = {
  mp4: Mp4OutputFormat,
  mov: MovOutputFormat,
  webm: WebMOutputFormat,
};

const SILENT_AUDIO = {
  aac: {
    frame: Uint8Array.of(0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c),
    frameSeconds: 1024 / 48_000,
    decoderConfig: {codec: 'mp4a.40.2', description: Uint8Array.of(0x11, 0x90)},
  },
  opus: {
    frame: Uint8Array.of(0xfc, 0xff, 0xfe),
    frameSeconds: 0.02,
    decoderConfig: {
      codec: 'opus',
      description: Buffer.from(
        'OpusHead\x01\x02\0\0\x80\xbb\0\0\0\0\0',
        'latin1',
      ),
    },
  },
};

/** Returns a 96x64 video that Chromium plays: H.264 and AAC, or VP8 and Opus in WebM. */
export async function createVideoFile({
  container = 'mp4',
  durationSeconds = 2,
  rotation = 0,
  hasAudio = true,
  hasLocation = false,
  minByteCount = 0,
}: VideoOptions = {}) {
  const isWebm = container === 'webm';
  const audioCodec = isWebm ? 'opus' : 'aac';
  const output = new Output({
    format: new OUTPUT_FORMATS[container](),
    target: new BufferTarget(),
  });
  const videoSource = new EncodedVideoPacketSource(isWebm ? 'vp8' : 'avc');
  const audioSource = new EncodedAudioPacketSource(audioCodec);
  output.addVideoTrack(videoSource, {rotation});
  if (hasAudio) {
    output.addAudioTrack(audioSource);
  }
  if (hasLocation) {
    output.setMetadataTags({
      raw: {[isWebm ? 'LOCATION' : '©xyz']: VIDEO_LOCATION},
    });
  }
  await output.start();

  const {decoderConfig, encodeFrame} = isWebm
    ? await createVp8Encoder()
    : createH264Encoder(VIDEO_SIZE.width, VIDEO_SIZE.height);
  const frameCount = Math.round(durationSeconds * FRAMES_PER_SECOND);
  for (let index = 0; index < frameCount; index++) {
    const frame = encodeFrame(index, Math.ceil(minByteCount / frameCount));
    await videoSource.add(
      new EncodedPacket(
        frame,
        'key',
        index / FRAMES_PER_SECOND,
        1 / FRAMES_PER_SECOND,
      ),
      {decoderConfig},
    );
  }
  videoSource.close();
  if (hasAudio) {
    await writeSilence(audioSource, audioCodec, durationSeconds);
  }
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}

/** A lossy WebP image is one VP8 key frame after a 20-byte header. */
async function createVp8Encoder() {
  const webp = await sharp({
    create: {...VIDEO_SIZE, channels: 3, background: 'purple'},
  })
    .webp()
    .toBuffer();
  return {
    decoderConfig: {
      codec: 'vp8',
      codedWidth: VIDEO_SIZE.width,
      codedHeight: VIDEO_SIZE.height,
    },
    encodeFrame: () => webp.subarray(20),
  };
}

async function writeSilence(
  source: EncodedAudioPacketSource,
  codec: keyof typeof SILENT_AUDIO,
  durationSeconds: number,
) {
  const {frame, frameSeconds, decoderConfig} = SILENT_AUDIO[codec];
  for (let index = 0; (index + 1) * frameSeconds <= durationSeconds; index++) {
    await source.add(
      new EncodedPacket(frame, 'key', index * frameSeconds, frameSeconds),
      {
        decoderConfig: {
          ...decoderConfig,
          numberOfChannels: 2,
          sampleRate: 48_000,
        },
      },
    );
  }
}

export async function downloadFile(url: string) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

export async function listStoredFiles(mediaDirectory: string) {
  const entries = await readdir(mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}
