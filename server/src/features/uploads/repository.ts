import type {UploadKind} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';

interface UploadRecord {
  id: string;
  kind: UploadKind;
  width: number;
  height: number;
  durationSeconds: number | null;
}

export async function insertUpload(
  queryable: Queryable,
  upload: UploadRecord,
  ownerId: string,
  createdAt: Date,
) {
  // The subquery yields null when the account was deleted during the upload, which leaves the row to the purge.
  await queryable.execute(sql`
    INSERT INTO uploads (id, owner_id, kind, width, height, duration_seconds, created_at)
    VALUES (${upload.id}, (SELECT id FROM users WHERE id = ${ownerId} FOR KEY SHARE), ${upload.kind},
            ${upload.width}, ${upload.height}, ${upload.durationSeconds}, ${createdAt})`);
}

export function findUploadRestriction(queryable: Queryable, uploadId: string) {
  return queryable.queryOptionalRow<{isRestricted: boolean}>(
    sql`SELECT is_restricted FROM uploads WHERE id = ${uploadId}`,
  );
}
