import type {EscalatedMessage, PageQuery} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import {buildPage} from '../../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../../infrastructure/database/timeKeyset';
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
} from '../../../infrastructure/durations';
import {buildHostReviewCondition} from '../../moderation/reviewQueue';
import {getFullMessageText, type MessageText} from '../reports/messageText';
import {invalidateAdminQueue} from './queueInvalidation';
import {
  buildReviewedUserLookup,
  mapReviewedUser,
  type ReviewedUserRow,
} from './reviewedUser';

export const ESCALATION_CHECK_INTERVAL_MS = MINUTE_MS;
const ESCALATION_DELAY_MS = HOUR_MS;

type EscalatedMessageRow = Omit<EscalatedMessage, 'author' | 'image'> &
  MessageText & {author: ReviewedUserRow | null; imageId: string | null};

const getEscalationCutoff = (now: Date) =>
  addMilliseconds(now, -ESCALATION_DELAY_MS);

/** Held messages that no host may review, or that no host has reviewed in time. */
function buildEscalationCondition(now: Date) {
  return sql`message.status = 'held'
    AND (message.created_at <= ${getEscalationCutoff(now)} OR NOT ${buildHostReviewCondition('message')})`;
}

export async function listEscalatedMessages(
  {database, mediaUrls, getCurrentTime}: AppContext,
  query: PageQuery,
) {
  const keyset = buildTimeKeyset(
    query,
    [sql`message.created_at`, sql`message.id`],
    'ASC',
  );
  const rows = await database.queryRows<EscalatedMessageRow>(sql`
    SELECT message.id, message.tribe_id, tribe.name AS tribe_name, tribe.kind = 'group' AS is_small_group,
           ${buildReviewedUserLookup(sql`message.sender_id`)} AS author,
           message.text, message.poll_options, message.image_id, message.hold_reason, message.created_at
      FROM tribe_messages message JOIN tribes tribe ON tribe.id = message.tribe_id
     WHERE ${buildEscalationCondition(getCurrentTime())} AND ${keyset.cursorCondition} ${keyset.orderAndLimit}`);
  return buildPage(
    rows,
    query.limit,
    row => [row.createdAt, row.id],
    (row): EscalatedMessage => ({
      ...row,
      author: mapReviewedUser(mediaUrls, row.author),
      text: getFullMessageText(row),
      image: mediaUrls.signOptionalImage(row.imageId, 'review'),
    }),
  );
}

export async function countEscalatedMessages({
  database,
  getCurrentTime,
}: AppContext) {
  const {messageCount} = await database.queryRow<{messageCount: number}>(sql`
    SELECT count(*) AS message_count FROM tribe_messages message WHERE ${buildEscalationCondition(getCurrentTime())}`);
  return messageCount;
}

/** Refreshes the admins' queue when a message has just passed the delay. The window overlaps the previous run's. */
export function announceEscalatedMessages(context: AppContext) {
  const cutoff = getEscalationCutoff(context.getCurrentTime());
  const windowStart = addMilliseconds(
    cutoff,
    -2 * ESCALATION_CHECK_INTERVAL_MS,
  );
  return context.database.runTransaction(async transaction => {
    const rowCount = await transaction.execute(sql`
      SELECT FROM tribe_messages WHERE status = 'held' AND created_at BETWEEN ${windowStart} AND ${cutoff} LIMIT 1`);
    if (rowCount > 0) {
      await invalidateAdminQueue(context, transaction);
    }
  });
}
