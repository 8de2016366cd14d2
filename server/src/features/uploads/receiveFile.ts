import {writeFile} from 'node:fs/promises';
import type {UploadKind} from '@samewhere/contract';
import {fileTypeFromBuffer} from 'file-type';
import {
  createTooLargeError,
  createUnsupportedMediaError,
  MAX_BYTES_BY_KIND,
} from './errors';

const HEADER_BYTES = 4100;

const KIND_BY_MIME_TYPE: Record<string, UploadKind> = {
  'image/jpeg': 'photo',
  'image/png': 'photo',
  'image/apng': 'photo',
  'video/mp4': 'video',
  'video/quicktime': 'video',
  'video/webm': 'video',
  // Brands that some phones write into their MP4 files.
  'video/x-m4v': 'video',
  'video/3gpp': 'video',
};

async function detectKind(header: Uint8Array) {
  const mimeType =
    (await fileTypeFromBuffer(header).catch(() => null))?.mime ??
    'content of an unknown type';
  const kind = KIND_BY_MIME_TYPE[mimeType];
  if (!kind) {
    throw createUnsupportedMediaError(mimeType);
  }
  return kind;
}

/** Streams `content` to `filePath` and returns its kind. Stops as soon as the type or the size is known to be wrong. */
export async function receiveFile(
  content: AsyncIterable<Uint8Array>,
  filePath: string,
) {
  let header = Buffer.alloc(0);
  let kind: UploadKind | undefined;
  let byteCount = 0;

  async function* validateChunks() {
    for await (const chunk of content) {
      byteCount += chunk.length;
      if (!kind) {
        header = Buffer.concat(
          [header, chunk],
          Math.min(byteCount, HEADER_BYTES),
        );
        kind = byteCount >= HEADER_BYTES ? await detectKind(header) : undefined;
      }
      if (kind && byteCount > MAX_BYTES_BY_KIND[kind]) {
        throw createTooLargeError(kind);
      }
      yield chunk;
    }
  }

  await writeFile(filePath, validateChunks());
  return kind ?? detectKind(header);
}
