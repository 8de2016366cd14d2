import {REPORT_LIMITS} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import {addMilliseconds, DAY_MS} from '../../../infrastructure/durations';
import {releaseEvidenceUploads} from '../../uploads/service';

/** Starts the retention period of newly decided reports, and erases the evidence of those past it. Outcomes stay. */
export function eraseExpiredEvidence({database, getCurrentTime}: AppContext) {
  const now = getCurrentTime();
  const expiresAt = addMilliseconds(
    now,
    REPORT_LIMITS.evidenceRetentionDays * DAY_MS,
  );
  return database.runTransaction(async transaction => {
    await transaction.execute(sql`
      UPDATE reports SET evidence_expires_at = ${expiresAt} WHERE status <> 'open' AND evidence_expires_at IS NULL`);
    const rows = await transaction.queryRows<{uploadIds: string[]}>(sql`
      WITH expired AS (SELECT id, array_remove(content_image_ids || content_video_id, NULL) AS upload_ids
                         FROM reports WHERE status <> 'open' AND evidence_expires_at <= ${now}),
           erased AS (UPDATE reports SET text = '', content_title = '', content_text = '', content_image_ids = '{}',
                                         content_video_id = NULL, evidence_expires_at = 'infinity'
                       WHERE id IN (SELECT id FROM expired))
      SELECT upload_ids FROM expired WHERE upload_ids <> '{}'`);
    for (const {uploadIds} of rows) {
      await releaseEvidenceUploads(transaction, uploadIds);
    }
  });
}
