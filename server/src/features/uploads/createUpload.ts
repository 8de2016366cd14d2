import {randomUUID} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Upload} from '@samewhere/contract';
import {limitFunction} from 'p-limit';
import type {AppContext} from '../../infrastructure/context';
import {MEDIA_FILE_NAMES} from '../../infrastructure/mediaUrls';
import {encodePhoto} from './photoProcessing';
import {receiveFile} from './receiveFile';
import {insertUpload} from './repository';
import {publishStagingDirectory, runInStagingDirectory} from './storage';
import {remuxVideo} from './videoProcessing';

async function writePhotoFiles(sourcePath: string, directory: string) {
  const {full, thumbnail, width, height} = await encodePhoto(sourcePath);
  await writeFile(path.join(directory, MEDIA_FILE_NAMES.full), full);
  await writeFile(path.join(directory, MEDIA_FILE_NAMES.thumbnail), thumbnail);
  return {width, height, durationSeconds: null};
}

function writeVideoFile(sourcePath: string, directory: string) {
  return remuxVideo(sourcePath, path.join(directory, MEDIA_FILE_NAMES.video));
}

// The limits bound memory and leave half of libuv's four threads free for serving files.
// Each kind has its own queue, so that a chat image never waits for a video.
const FILE_WRITERS = {
  photo: limitFunction(writePhotoFiles, {concurrency: 2}),
  video: limitFunction(writeVideoFile, {concurrency: 1}),
};

/** Validates and stores `content`, such as a file stream, as an unattached upload. The original bytes are not kept. */
export async function createUpload(
  {config, database, mediaUrls, getCurrentTime}: AppContext,
  ownerId: string,
  content: AsyncIterable<Uint8Array>,
): Promise<Upload> {
  const id = randomUUID();
  const upload = await runInStagingDirectory(config, id, async directory => {
    const sourcePath = path.join(directory, 'source');
    const kind = await receiveFile(content, sourcePath);
    const record = {
      id,
      kind,
      ...(await FILE_WRITERS[kind](sourcePath, directory)),
    };
    await rm(sourcePath);
    // The row comes first, so that a crash cannot leave files that no purge knows about.
    await insertUpload(database, record, ownerId, getCurrentTime());
    await publishStagingDirectory(config, id, directory);
    return record;
  });
  return upload.kind === 'photo'
    ? {...upload, ...mediaUrls.signImage(id)}
    : {...upload, ...mediaUrls.signVideo(id), thumbnailUrl: null};
}
