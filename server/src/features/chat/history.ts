import {
  revisionSchema,
  type ChatSyncState,
  type MessageReference,
  type PageQuery,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {
  buildPage,
  decodeCursor,
} from '../../infrastructure/database/pagination';
import {computeKeyedHash} from '../../infrastructure/keyedHash';
import {createMessageNotFoundError} from '../moderation/messageDecisions';
import {assertCanRead, getParticipant} from './participants';
import {
  findViewerMessage,
  getReaderState,
  queryViewerMessages,
  type ChatViewer,
} from './repository';

const VISIBILITY_KEY_LENGTH = 16;

/** Also authorizes the viewer. Read it before the messages, so that they are at least as new as its revision. */
async function readSyncState(
  {database, config}: AppContext,
  viewer: ChatViewer,
): Promise<ChatSyncState> {
  const state = await getReaderState(database, viewer);
  assertCanRead(state);
  return {
    revision: state.revision,
    pinnedMessageId: state.pinnedMessageId,
    // Keyed, so that the viewer cannot test who has blocked them.
    visibilityKey: computeKeyedHash(
      config.authSecret,
      'chat-visibility',
      `${viewer.viewerId}:${state.visibilityState}`,
    ).slice(0, VISIBILITY_KEY_LENGTH),
  };
}

export async function listMessages(
  context: AppContext,
  viewer: ChatViewer,
  {
    cursor,
    limit,
    afterSequence,
    beforeSequence = Number.MAX_SAFE_INTEGER,
  }: PageQuery & {beforeSequence?: number; afterSequence?: number},
) {
  const cursorSequence = decodeCursor(cursor, revisionSchema);
  const syncState = await readSyncState(context, viewer);
  const range =
    afterSequence === undefined
      ? sql`message.sequence < ${cursorSequence ?? beforeSequence} ORDER BY message.sequence DESC`
      : sql`message.sequence > ${cursorSequence ?? afterSequence} AND message.sequence < ${beforeSequence}
            ORDER BY message.sequence`;
  const messages = await queryViewerMessages(
    context,
    viewer,
    sql`${range} LIMIT ${limit + 1}`,
  );
  return {
    ...syncState,
    ...buildPage(
      messages,
      limit,
      message => message.sequence,
      message => message,
    ),
  };
}

export async function listChanges(
  context: AppContext,
  viewer: ChatViewer,
  {afterRevision, limit}: {afterRevision: number; limit: number},
) {
  const syncState = await readSyncState(context, viewer);
  const messages = await queryViewerMessages(
    context,
    viewer,
    sql`message.revision > ${afterRevision} ORDER BY message.revision LIMIT ${limit + 1}`,
  );
  const items = messages.slice(0, limit);
  const hasMore = messages.length > limit;
  // Revisions commit in order under the tribe lock, so none below the last item's is still to come.
  const lastItemRevision = items.at(-1)?.revision ?? 0;
  const latestRevision = Math.max(syncState.revision, lastItemRevision);
  const revision = hasMore ? lastItemRevision : latestRevision;
  return {...syncState, items, hasMore, revision, latestRevision};
}

/** Answers alike for an unknown message, someone else's held message and a hidden user's message. */
export async function getMessage(
  context: AppContext,
  viewerId: string,
  reference: MessageReference,
) {
  assertCanRead(
    await getParticipant(context.database, reference.tribeId, viewerId),
  );
  const message = await findViewerMessage(context, viewerId, reference);
  if (!message) {
    throw createMessageNotFoundError(reference.tribeId, reference.messageId);
  }
  return message;
}
