import type {VideoAsset} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';

export type VideoRow = Omit<VideoAsset, 'url'>;

/** SQL for a `VideoRow` as JSON; null when `uploadIdColumn` is. */
export function buildVideoJson(uploadIdColumn: Sql) {
  return sql`(SELECT json_build_object('id', id, 'width', width, 'height', height, 'durationSeconds', duration_seconds)
                FROM uploads WHERE id = ${uploadIdColumn})`;
}
