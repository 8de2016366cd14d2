import type {
  SenderLabel,
  TribeMessage,
  TribeMessageInput,
} from '@samewhere/contract';
import {LRUCache} from 'lru-cache';
import {createBatchQueue} from '../../../infrastructure/batchQueue';
import type {AppContext} from '../../../infrastructure/context';
import {DatabaseUnavailableError} from '../../../infrastructure/database/database';
import {getBroadcaster} from '../fanOut/broadcaster';
import {assertCanPost, createNonMemberError} from '../participants';
import {findViewerMessage} from '../repository';
import {
  assertReferencesValid,
  buildDraftMessage,
  type DraftMessage,
} from './draftMessage';
import {deriveMessageId} from './messageId';
import {createRateRules} from './rateRules';
import {storeMessages} from './storeMessages';
import {
  loadSubmissionStates,
  type Submission,
  type SubmissionState,
} from './submission';

const MAX_BATCH_SIZE = 1000;
/** While PostgreSQL writes one partition's batch, this process prepares another's. Each can occupy a pool connection. */
const PARTITION_COUNT = 3;
const MAX_TRACKED_FAILURE_COUNT = 10_000;

interface Admission {
  submission: Submission;
  draft: DraftMessage;
  sender: SenderLabel;
}

/**
 * Stores messages in batches: those that arrive while one batch is being written form the next, across tribes.
 * A batch costs one read and one write, and each sender is acknowledged after its commit.
 */
export function createMessageSender(context: AppContext) {
  const applyRateRules = createRateRules();
  const pendingResults = new Map<string, Promise<TribeMessage>>();
  /** Messages that the rate rules counted but the database did not store. Their retries are not counted again. */
  const failedMessageIds = new LRUCache<string, true>({
    max: MAX_TRACKED_FAILURE_COUNT,
  });

  async function getStoredMessage({senderId, messageId, input}: Submission) {
    const reference = {tribeId: input.tribeId, messageId};
    const message = await findViewerMessage(context, senderId, reference);
    if (!message) {
      throw createNonMemberError();
    }
    return message;
  }

  /** Settles the submissions that are refused or already stored, and returns the rest. */
  function admitSubmissions(
    submissions: Submission[],
    states: SubmissionState[],
    now: Date,
  ) {
    const slowedSenderKeys = new Set<string>();
    return submissions.flatMap((submission, index): Admission | [] => {
      const state = states[index];
      if (!state || state.isStored) {
        submission.resolve(getStoredMessage(submission));
        return [];
      }
      const senderKey = `${submission.input.tribeId}:${submission.senderId}`;
      const isSlowed = state.slowModeSeconds > 0;
      if (isSlowed && slowedSenderKeys.has(senderKey)) {
        state.lastSentAt = now.toISOString();
      }
      try {
        assertCanPost(state, now);
        assertReferencesValid(submission, state);
        if (!failedMessageIds.delete(submission.messageId)) {
          applyRateRules(submission, state, now);
        }
        if (isSlowed) {
          slowedSenderKeys.add(senderKey);
        }
        const draft = buildDraftMessage(submission, state);
        return {submission, draft, sender: state.sender};
      } catch (error) {
        submission.reject(error);
        return [];
      }
    });
  }

  async function commitAdmissions(admissions: Admission[], now: Date) {
    const positions = await storeMessages(
      context,
      admissions.map(admission => admission.draft),
      now,
    );
    const positionsById = new Map(positions.map(row => [row.id, row]));
    const broadcaster = getBroadcaster(context);
    for (const {submission, draft, sender} of admissions) {
      const position = positionsById.get(draft.id);
      submission.resolve(
        position
          ? broadcaster.publishChange(
              Object.assign(draft, position),
              null,
              sender,
            )
          : getStoredMessage(submission),
      );
    }
  }

  /** Bisects a failed batch, so that a message that the database refuses fails alone. */
  async function commitWithIsolation(admissions: Admission[], now: Date) {
    try {
      await commitAdmissions(admissions, now);
    } catch (error) {
      if (
        admissions.length > 1 &&
        !(error instanceof DatabaseUnavailableError)
      ) {
        const middleIndex = Math.floor(admissions.length / 2);
        await commitWithIsolation(admissions.slice(0, middleIndex), now);
        await commitWithIsolation(admissions.slice(middleIndex), now);
        return;
      }
      for (const {submission} of admissions) {
        failedMessageIds.set(submission.messageId, true);
        submission.reject(error);
      }
    }
  }

  async function processBatch(submissions: Submission[]) {
    const now = context.getCurrentTime();
    const states = await loadSubmissionStates(
      context.database,
      submissions,
      now,
    );
    const admissions = admitSubmissions(submissions, states, now);
    if (admissions.length > 0) {
      await commitWithIsolation(admissions, now);
    }
  }

  const partitions = Array.from({length: PARTITION_COUNT}, () =>
    createBatchQueue<Submission>({
      maxBatchSize: MAX_BATCH_SIZE,
      flushBatch: submissions =>
        processBatch(submissions).catch(error =>
          submissions.forEach(submission => submission.reject(error)),
        ),
    }),
  );

  /** A tribe always uses the same partition, which keeps its messages in order. */
  function enqueueSubmission(submission: Submission) {
    const tribeHash = parseInt(submission.input.tribeId.slice(0, 8), 16);
    partitions[tribeHash % PARTITION_COUNT]?.enqueueItem(submission);
  }

  return function sendMessage(senderId: string, input: TribeMessageInput) {
    const messageId = deriveMessageId(senderId, input);
    let result = pendingResults.get(messageId);
    if (!result) {
      result = new Promise<TribeMessage>((resolve, reject) =>
        enqueueSubmission({messageId, senderId, input, resolve, reject}),
      ).finally(() => pendingResults.delete(messageId));
      pendingResults.set(messageId, result);
    }
    return result;
  };
}
