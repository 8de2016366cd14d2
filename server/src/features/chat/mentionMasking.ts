import {splitMentions, type Mention} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import {buildVisibilityCondition} from '../safety/visibility';

const MASKED_MENTION = '@someone';

/** SQL for the ids in `mentionsColumn` of users who are deleted or hidden from the viewer; null when there is none. */
export function buildHiddenMentionIds(
  viewerId: string | Sql,
  mentionsColumn: Sql,
) {
  return sql`CASE WHEN ${mentionsColumn} IS NOT NULL THEN (
    SELECT json_agg(mention."userId") FROM jsonb_to_recordset(${mentionsColumn}) mention("userId" uuid)
     WHERE (SELECT ${buildVisibilityCondition(viewerId, sql`mentioned_user.id`)}
              FROM users mentioned_user WHERE mentioned_user.id = mention."userId") IS NOT TRUE) END`;
}

/** Replaces the mentions of `hiddenUserIds` with neutral text. */
export function maskMentions(
  text: string,
  mentions: Mention[],
  hiddenUserIds: ReadonlySet<string>,
) {
  const visibleMentions = mentions.filter(
    ({userId}) => !hiddenUserIds.has(userId),
  );
  return {
    text: splitMentions(text, mentions)
      .map(segment =>
        segment.mention && hiddenUserIds.has(segment.mention.userId)
          ? MASKED_MENTION
          : segment.text,
      )
      .join(''),
    mentions: visibleMentions.length > 0 ? visibleMentions : undefined,
  };
}
