import {UPLOAD_LIMITS} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import {addMilliseconds, DAY_MS, HOUR_MS} from '../../infrastructure/durations';
import {deleteUnattachedUploads} from './service';
import {removeStaleStagingDirectories} from './storage';

/** A saved draft can hold an upload for days before it is submitted. */
const UNATTACHED_RETENTION_MS = UPLOAD_LIMITS.unattachedRetentionDays * DAY_MS;

const STAGING_RETENTION_MS = 6 * HOUR_MS;

export async function purgeUploads({
  config,
  database,
  getCurrentTime,
}: AppContext) {
  const now = getCurrentTime();
  await database.runTransaction(transaction =>
    deleteUnattachedUploads(
      transaction,
      addMilliseconds(now, -UNATTACHED_RETENTION_MS),
    ),
  );
  await removeStaleStagingDirectories(
    config,
    addMilliseconds(now, -STAGING_RETENTION_MS),
  );
}
