import {ApiError, idSchema, type UploadKind} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import {z} from 'zod';
import type {Transaction} from '../../infrastructure/database/database';
import {enqueueJob} from '../../infrastructure/jobs';

/** Empty entries and repeats are ignored, so that an optional column can be passed as it is. */
type UploadIds = readonly (string | null | undefined)[];

interface AttachmentRule {
  ownerId: string;
  kind: UploadKind;
  /** The request field that a refusal names. */
  field: string;
}

/** The `AttachmentRule` of an event's or a tribe's cover, without its owner. */
export const COVER_RULE = {kind: 'photo', field: 'coverId'} as const;

export const deleteUploadFilesJob = {
  name: 'delete_upload_files',
  payloadSchema: z.object({uploadIds: z.array(idSchema)}),
};

function listDistinctIds(uploadIds: UploadIds) {
  return [...new Set(uploadIds)].filter(id => typeof id === 'string');
}

/** Records that one more row uses each upload. Refuses an upload that is missing, restricted, of another kind or someone else's. */
export async function attachUploads(
  transaction: Transaction,
  {uploadIds, ownerId, kind, field}: AttachmentRule & {uploadIds: UploadIds},
) {
  const ids = listDistinctIds(uploadIds);
  if (ids.length === 0) {
    return;
  }
  const attachedCount = await transaction.execute(sql`
    UPDATE uploads SET attachment_count = attachment_count + 1
     WHERE id = ANY(${ids}) AND owner_id = ${ownerId} AND kind = ${kind} AND NOT is_restricted`);
  if (attachedCount < ids.length) {
    throw new ApiError(
      'upload_unavailable',
      `${field}: must name an existing ${kind} that the caller uploaded`,
      {field},
    );
  }
}

/** Call once when a row stops using these uploads. Unless another row uses one, its URLs answer 404 from the commit on. */
export async function deleteUploads(
  transaction: Transaction,
  uploadIds: UploadIds,
) {
  const ids = listDistinctIds(uploadIds);
  if (ids.length > 0) {
    await transaction.execute(sql`
      UPDATE uploads SET attachment_count = attachment_count - 1,
                         is_restricted = is_restricted OR attachment_count - 1 <= evidence_count
       WHERE id = ANY(${ids})`);
    await deleteMatchingUploads(
      transaction,
      sql`id = ANY(${ids}) AND attachment_count <= 0`,
    );
  }
}

/** Keeps uploads for one report. Once only reports use an upload, it is restricted. */
export async function retainEvidenceUploads(
  transaction: Transaction,
  uploadIds: UploadIds,
) {
  await transaction.execute(sql`
    UPDATE uploads SET attachment_count = attachment_count + 1, evidence_count = evidence_count + 1
     WHERE id = ANY(${listDistinctIds(uploadIds)})`);
}

export async function releaseEvidenceUploads(
  transaction: Transaction,
  uploadIds: UploadIds,
) {
  await transaction.execute(
    sql`UPDATE uploads SET evidence_count = evidence_count - 1 WHERE id = ANY(${listDistinctIds(uploadIds)})`,
  );
  await deleteUploads(transaction, uploadIds);
}

/** Applies an edit of one row. Ids that stay are not checked again, so they may belong to an earlier editor. */
export async function replaceUploads(
  transaction: Transaction,
  {
    previousIds,
    nextIds,
    ...rule
  }: AttachmentRule & {previousIds: UploadIds; nextIds: UploadIds},
) {
  await attachUploads(transaction, {
    ...rule,
    uploadIds: nextIds.filter(id => !previousIds.includes(id)),
  });
  await deleteUploads(
    transaction,
    previousIds.filter(id => !nextIds.includes(id)),
  );
}

/** A restricted upload is served only through URLs signed with the `review` scope. */
export async function setUploadsRestricted(
  transaction: Transaction,
  uploadIds: UploadIds,
  isRestricted: boolean,
) {
  await transaction.execute(
    sql`UPDATE uploads SET is_restricted = ${isRestricted} WHERE id = ANY(${listDistinctIds(uploadIds)})`,
  );
}

/** Deletes the uploads that were never attached and are either old or left by a deleted account. */
export async function deleteUnattachedUploads(
  transaction: Transaction,
  createdBefore: Date,
) {
  await deleteMatchingUploads(
    transaction,
    sql`attachment_count = 0 AND (created_at < ${createdBefore} OR owner_id IS NULL)`,
  );
}

async function deleteMatchingUploads(transaction: Transaction, condition: Sql) {
  const rows = await transaction.queryRows<{id: string}>(
    sql`DELETE FROM uploads WHERE ${condition} RETURNING id`,
  );
  if (rows.length > 0) {
    await enqueueJob(transaction, deleteUploadFilesJob, {
      uploadIds: rows.map(row => row.id),
    });
  }
}
