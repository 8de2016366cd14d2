import {HOUR_MS} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {registerMediaRoute} from './mediaRoute';
import {purgeUploads} from './purge';
import {deleteUploadFilesJob} from './service';
import {removeUploadFiles} from './storage';
import {registerUploadRoute} from './uploadRoute';

export async function registerUploadsFeature(host: FeatureHost) {
  const {context, jobRunner} = host;
  await registerUploadRoute(host);
  await registerMediaRoute(host);
  jobRunner.handleJob(deleteUploadFilesJob, ({uploadIds}) =>
    removeUploadFiles(context.config, uploadIds),
  );
  jobRunner.scheduleTask('purge_uploads', HOUR_MS, () => purgeUploads(context));
}
