import type {
  HoldReason,
  Mention,
  MessageRemover,
  MessageStatus,
  TribeMessage,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {MediaUrls} from '../../infrastructure/mediaUrls';

export interface ImageSize {
  width: number;
  height: number;
}

export interface MessageRow {
  id: string;
  tribeId: string;
  senderId: string | null;
  /** A deleted user's message can keep an anonymous `senderId`, which clients never see. */
  isSenderDeleted?: boolean;
  sequence: number;
  revision: number;
  text: string;
  imageId: string | null;
  imageSize: ImageSize | null;
  replyToId: string | null;
  mentions: Mention[] | null;
  pollOptions: NonNullable<TribeMessage['pollOptions']> | null;
  reactions: NonNullable<TribeMessage['reactions']> | null;
  status: MessageStatus;
  holdReason: HoldReason | null;
  removedBy: MessageRemover | null;
  isAutoHideExempt: boolean;
  createdAt: string;
}

export const IMAGE_SIZE_JSON = sql`json_build_object('width', upload.width, 'height', upload.height)`;

/** The columns of a `MessageRow`, for the alias `message`. */
export const MESSAGE_COLUMNS = sql`
  message.id, message.tribe_id, message.sender_id, message.sequence, message.revision, message.text, message.image_id,
  (SELECT true FROM profiles WHERE user_id = message.sender_id) IS NULL AS is_sender_deleted,
  (SELECT ${IMAGE_SIZE_JSON} FROM uploads upload WHERE upload.id = message.image_id) AS image_size,
  message.reply_to_id, message.mentions, message.poll_options, message.reactions, message.status,
  message.hold_reason, message.removed_by, message.is_auto_hide_exempt, message.created_at`;

/** Assignments that erase a removed message. Reports keep their own copy as evidence. */
export const ERASE_CONTENT_ASSIGNMENTS = sql`
  text = '', image_id = NULL, reply_to_id = NULL, mentions = NULL, poll_options = NULL, reactions = NULL`;

/** The only conversion of a row for chat clients. The content of a hidden or removed message stops here. */
export function mapMessage(mediaUrls: MediaUrls, row: MessageRow) {
  const {id, createdAt, sequence, revision, status} = row;
  const message: TribeMessage = {
    id,
    senderId: row.isSenderDeleted ? null : row.senderId,
    text: '',
    createdAt,
    sequence,
    revision,
    status,
  };
  if (status === 'hidden' || status === 'removed') {
    message.removedBy = row.removedBy ?? undefined;
    return message;
  }
  message.text = row.text;
  message.holdReason = row.holdReason ?? undefined;
  message.replyToId = row.replyToId ?? undefined;
  message.mentions = row.mentions ?? undefined;
  message.pollOptions = row.pollOptions ?? undefined;
  message.reactions = row.reactions ?? undefined;
  if (row.imageId && row.imageSize) {
    message.image = {
      ...mediaUrls.signImage(
        row.imageId,
        status === 'held' ? 'review' : 'view',
      ),
      ...row.imageSize,
    };
  }
  return message;
}
