import {UPLOAD_LIMITS} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import {addMilliseconds, DAY_MS, HOUR_MS} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerMediaRoute} from './mediaRoute';
import {deleteUnattachedUploads, deleteUploadFilesJob} from './service';
import {removeStaleStagingDirectories, removeUploadFiles} from './storage';
import {registerUploadRoute} from './uploadRoute';

/** A saved draft can hold an upload for days before it is submitted. */
const UNATTACHED_RETENTION_MS = UPLOAD_LIMITS.unattachedRetentionDays * DAY_MS;
const STAGING_RETENTION_MS = 6 * HOUR_MS;

async function purgeUploads({config, database, getCurrentTime}: AppContext) {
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

export async function registerUploadsFeature(host: FeatureHost) {
  const {context, jobRunner} = host;
  await registerUploadRoute(host);
  await registerMediaRoute(host);
  jobRunner.handleJob(deleteUploadFilesJob, ({uploadIds}) =>
    removeUploadFiles(context.config, uploadIds),
  );
  jobRunner.scheduleTask('purge_uploads', HOUR_MS, () => purgeUploads(context));
}
