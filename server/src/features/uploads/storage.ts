import {mkdir, readdir, rename, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import type {Config} from '../../infrastructure/config';

// Inside MEDIA_DIRECTORY, so that publishing an upload is an atomic rename within one file system.
const STAGING_DIRECTORY_NAME = 'staging';

/** Relative to MEDIA_DIRECTORY. The prefix keeps the number of entries per directory low. */
export function getUploadDirectory(uploadId: string) {
  return `${uploadId.slice(0, 2)}/${uploadId}`;
}

function removeDirectory(directory: string) {
  return rm(directory, {recursive: true, force: true});
}

/** Gives `work` an empty directory, and afterwards removes it unless it was published. */
export async function runInStagingDirectory<Result>(
  config: Config,
  uploadId: string,
  work: (stagingDirectory: string) => Promise<Result>,
) {
  const stagingDirectory = path.join(
    config.mediaDirectory,
    STAGING_DIRECTORY_NAME,
    uploadId,
  );
  await mkdir(stagingDirectory, {recursive: true});
  try {
    return await work(stagingDirectory);
  } finally {
    await removeDirectory(stagingDirectory);
  }
}

export async function publishStagingDirectory(
  config: Config,
  uploadId: string,
  stagingDirectory: string,
) {
  const uploadDirectory = path.join(
    config.mediaDirectory,
    getUploadDirectory(uploadId),
  );
  await mkdir(path.dirname(uploadDirectory), {recursive: true});
  await rename(stagingDirectory, uploadDirectory);
}

export async function removeUploadFiles(config: Config, uploadIds: string[]) {
  for (const uploadId of uploadIds) {
    await removeDirectory(
      path.join(config.mediaDirectory, getUploadDirectory(uploadId)),
    );
  }
}

/** Removes what a killed process left of its uploads in progress. */
export async function removeStaleStagingDirectories(
  config: Config,
  modifiedBefore: Date,
) {
  const stagingRoot = path.join(config.mediaDirectory, STAGING_DIRECTORY_NAME);
  await mkdir(stagingRoot, {recursive: true});
  for (const name of await readdir(stagingRoot)) {
    const directory = path.join(stagingRoot, name);
    // An upload in progress can finish between the listing and this call.
    const stats = await stat(directory).catch(() => null);
    if (stats && stats.mtime < modifiedBefore) {
      await removeDirectory(directory);
    }
  }
}
