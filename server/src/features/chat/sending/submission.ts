import type {
  Mention,
  SenderLabel,
  TribeMessage,
  TribeMessageInput,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Queryable} from '../../../infrastructure/database/database';
import {addMilliseconds, DAY_MS} from '../../../infrastructure/durations';
import {buildVisibilityCondition} from '../../safety/visibility';
import {IMAGE_SIZE_JSON, type ImageSize} from '../messageRows';
import {
  buildParticipantJoins,
  PARTICIPANT_COLUMNS,
  type Participant,
} from '../participants';
import {buildSenderLabelJson} from '../senderLabel';

const NEW_MEMBER_PERIOD_MS = DAY_MS;

/** A `tribe:message` event that waits for its acknowledgement. */
export interface Submission {
  messageId: string;
  senderId: string;
  input: TribeMessageInput;
  resolve(message: TribeMessage | Promise<TribeMessage>): void;
  reject(error: unknown): void;
}

/** Everything that the rules need to decide on one submission. */
export interface SubmissionState extends Participant {
  /** An earlier attempt has stored the message. */
  isStored: boolean | null;
  sender: SenderLabel;
  isNewMember: boolean;
  blockedWords: string[];
  /** 0 when slow mode is off or does not apply to the sender's role. */
  slowModeSeconds: number;
  /** Read only under slow mode. */
  lastSentAt: string | null;
  isReplyTargetKnown: boolean | null;
  /** Null unless `imageId` names a photo that the sender may attach. */
  imageSize: ImageSize | null;
  /** Those of `mentionedUserIds` who are members and visible to the sender. */
  mentionCandidates: Mention[] | null;
}

/** Returns one state per submission, in the same order, from a single statement. */
export function loadSubmissionStates(
  queryable: Queryable,
  submissions: Submission[],
  now: Date,
) {
  const requests = submissions.map(({messageId, senderId, input}, index) => ({
    index,
    messageId,
    senderId,
    tribeId: input.tribeId,
    imageId: input.imageId,
    replyToId: input.replyToId,
    mentionedUserIds: input.mentionedUserIds,
  }));
  return queryable.queryRows<SubmissionState>(sql`
    SELECT ${PARTICIPANT_COLUMNS}, to_json(tribe.blocked_words) AS blocked_words,
           ${buildSenderLabelJson('member')} AS sender,
           (SELECT true FROM tribe_messages WHERE id = request."messageId") AS is_stored,
           tribe.kind <> 'group' AND member.role = 'member' AND NOT member.has_approved_message
             AND member.joined_at > ${addMilliseconds(now, -NEW_MEMBER_PERIOD_MS)} AS is_new_member,
           CASE WHEN member.role = 'member' THEN tribe.slow_mode_seconds ELSE 0 END AS slow_mode_seconds,
           CASE WHEN tribe.slow_mode_seconds > 0 THEN (
             SELECT max(sent_at) FROM tribe_messages WHERE sender_id = account.id AND tribe_id = tribe.id)
           END AS last_sent_at,
           (SELECT tribe_id = tribe.id AND hold_reason IS NULL FROM tribe_messages
             WHERE id = request."replyToId") AS is_reply_target_known,
           (SELECT ${IMAGE_SIZE_JSON} FROM uploads upload
             WHERE upload.id = request."imageId" AND upload.owner_id = account.id
               AND upload.kind = 'photo' AND NOT upload.is_restricted) AS image_size,
           CASE WHEN request."mentionedUserIds" IS NOT NULL THEN (
             SELECT json_agg(json_build_object('userId', user_id, 'name', profile.display_name))
               FROM tribe_members mentioned JOIN profiles profile USING (user_id)
              WHERE mentioned.tribe_id = tribe.id AND user_id = ANY(request."mentionedUserIds")
                AND ${buildVisibilityCondition(sql`account.id`, sql`mentioned.user_id`)})
           END AS mention_candidates
      FROM json_to_recordset(${JSON.stringify(requests)}) request(
             index int, "messageId" uuid, "senderId" uuid, "tribeId" uuid, "imageId" uuid, "replyToId" uuid,
             "mentionedUserIds" uuid[])
      ${buildParticipantJoins(sql`request."tribeId"`, sql`request."senderId"`)}
     ORDER BY request.index`);
}
