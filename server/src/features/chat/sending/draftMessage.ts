import {ApiError, splitMentions} from '@samewhere/contract';
import {findHoldReason} from '../../moderation/rules';
import type {MessageRow} from '../messageRows';
import type {Submission, SubmissionState} from './submission';

/** A message before the database has assigned its position. */
export type DraftMessage = Omit<
  MessageRow,
  'sequence' | 'revision' | 'createdAt'
> & {senderId: string};

export function assertReferencesValid(
  {input}: Submission,
  state: SubmissionState,
) {
  // A reply to a message that has since been removed is accepted; its quote shows no content.
  if (input.replyToId && !state.isReplyTargetKnown) {
    throw new ApiError(
      'message_unavailable',
      'replyToId: must name a published message of this tribe',
      {field: 'replyToId'},
    );
  }
  if (input.imageId && !state.imageSize) {
    throw new ApiError(
      'upload_unavailable',
      'imageId: must name an existing photo that the caller uploaded',
      {field: 'imageId'},
    );
  }
}

/** Only a name that appears in the text counts, so that nobody is notified by an invisible mention. */
function findMentions(text: string, {mentionCandidates}: SubmissionState) {
  const mentions =
    mentionCandidates &&
    splitMentions(text, mentionCandidates).flatMap(
      ({mention}) => mention ?? [],
    );
  return mentions?.length ? [...new Set(mentions)] : null;
}

/** Runs automatic moderation and builds the row to store. */
export function buildDraftMessage(
  {messageId, senderId, input}: Submission,
  state: SubmissionState,
): DraftMessage {
  const {tribeId, text, pollOptions} = input;
  const holdReason = findHoldReason(
    [text, ...(pollOptions ?? [])].join('\n'),
    state,
  );
  return {
    id: messageId,
    tribeId,
    senderId,
    text,
    imageId: input.imageId ?? null,
    imageSize: state.imageSize,
    replyToId: input.replyToId ?? null,
    mentions: findMentions(text, state),
    pollOptions:
      pollOptions?.map(option => ({text: option, voteCount: 0})) ?? null,
    reactions: null,
    status: holdReason ? 'held' : 'visible',
    holdReason,
    removedBy: null,
    isAutoHideExempt: false,
  };
}
