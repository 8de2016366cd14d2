import {ApiError, type TribeMessage} from '@samewhere/contract';
import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {Unsubscribe} from '../../../platform/types';
import {getBackoffDelayMs} from '../../../services/backoff';
import {createSendLoops} from '../../../services/sendLoops';
import {readJsonItem} from '../../../services/storage';
import {createDelayedTask} from './delayedTask';
import type {ChatDependencies} from './dependencies';
import {deriveMessageId} from './messageId';
import {
  outboxEntrySchema,
  type MessageContent,
  type OutboxEntry,
} from './outboxEntry';

const STORAGE_KEY = 'tribe-outbox';
/** An older message may no longer make sense, so it waits for Retry. */
export const AUTOMATIC_RETRY_PERIOD_MS = 60 * 60_000;
const RETRY_BACKOFF = {initialDelayMs: 10_000, maxDelayMs: 60_000};

/** A corrupt entry is dropped without losing the others. */
const storedEntriesSchema = z.array(outboxEntrySchema.nullable().catch(null));

interface OutboxState {
  /** In the order of sending. */
  entries: readonly OutboxEntry[];
  /** From 0 to 1, by message id. */
  uploadProgress: Readonly<Record<string, number>>;
}

/** Stores each message before its first attempt, and sends one at a time per tribe, in order, until acknowledged. */
export function createOutbox(
  {
    userId,
    realtime,
    uploadFile,
    durableStorage,
    clock,
    reportError,
  }: ChatDependencies,
  onDelivered: (tribeId: string, message: TribeMessage) => void,
) {
  const store = createStore<OutboxState>(() => ({
    entries: [],
    uploadProgress: {},
  }));
  const drainQueue = createSendLoops(advanceQueue);
  const uploadControllers = new Map<string, AbortController>();
  const retryTask = createDelayedTask(clock, resumeSending);
  let lastWrite = restoreEntries().catch(reportError);
  let isStarted = false;
  let faultCount = 0;

  async function restoreEntries() {
    const storedEntries = await readJsonItem(
      durableStorage,
      STORAGE_KEY,
      storedEntriesSchema,
    );
    const restoredEntries = (storedEntries ?? []).flatMap(entry =>
      entry ? {...entry, status: 'failed' as const} : [],
    );
    store.setState(({entries}) => ({
      entries: [...restoredEntries, ...entries],
    }));
    resumeSending();
  }

  function setEntries(
    getEntries: (entries: readonly OutboxEntry[]) => OutboxEntry[],
  ) {
    store.setState(({entries}) => ({entries: getEntries(entries)}));
    lastWrite = lastWrite
      .then(() =>
        durableStorage.setItem(
          STORAGE_KEY,
          JSON.stringify(store.getState().entries),
        ),
      )
      .catch(reportError);
  }

  function updateEntries(
    isMatch: (entry: OutboxEntry) => boolean,
    changes: Partial<OutboxEntry>,
  ) {
    if (store.getState().entries.some(isMatch)) {
      setEntries(entries =>
        entries.map(entry => (isMatch(entry) ? {...entry, ...changes} : entry)),
      );
    }
  }

  const updateEntry = (messageId: string, changes: Partial<OutboxEntry>) =>
    updateEntries(entry => entry.messageId === messageId, changes);

  function removeEntry(messageId: string) {
    uploadControllers.get(messageId)?.abort();
    setEntries(entries =>
      entries.filter(entry => entry.messageId !== messageId),
    );
  }

  /** Performs the entry's next request: the photo's upload, or the message itself. */
  async function advanceEntry({
    messageId,
    tribeId,
    clientMessageId,
    content,
    imageId,
  }: OutboxEntry) {
    const {photo, mentions, ...fields} = content;
    if (photo && !imageId) {
      const controller = new AbortController();
      uploadControllers.set(messageId, controller);
      const upload = await uploadFile(photo, {
        signal: controller.signal,
        onProgress: fraction =>
          store.setState(({uploadProgress}) => ({
            uploadProgress: {...uploadProgress, [messageId]: fraction},
          })),
      }).finally(() => uploadControllers.delete(messageId));
      return updateEntry(messageId, {imageId: upload.id});
    }
    const {message} = await realtime.sendEvent('tribe:message', {
      ...fields,
      tribeId,
      clientMessageId,
      imageId,
      mentionedUserIds: mentions?.map(mention => mention.userId),
    });
    if (isStarted) {
      faultCount = 0;
      onDelivered(tribeId, message);
      removeEntry(messageId);
    }
  }

  async function handleFailure(
    {messageId, tribeId}: OutboxEntry,
    error: unknown,
  ) {
    if (
      !isStarted ||
      !store.getState().entries.some(entry => entry.messageId === messageId)
    ) {
      return;
    }
    if (!(error instanceof ApiError) || error.statusCode >= 500) {
      // The later messages fail too, so that none overtakes this one.
      updateEntries(entry => entry.tribeId === tribeId, {status: 'failed'});
      retryTask.scheduleRun(getBackoffDelayMs(faultCount++, RETRY_BACKOFF));
    } else if (
      error.code === 'rate_limited' &&
      error.details.rule !== 'repeat'
    ) {
      const {retryAfterSeconds = 1} = error.details;
      await new Promise<void>(resolve =>
        clock.startTimer(resolve, retryAfterSeconds * 1000),
      );
    } else {
      updateEntry(messageId, {
        status: 'failed',
        refusal: error.toBody(),
        // The server purges an upload that stays unattached; Retry then uploads the photo again.
        ...(error.code === 'upload_unavailable' && {imageId: undefined}),
      });
    }
  }

  /** Advances the tribe's oldest queued entry. Returns whether there was one. */
  async function advanceQueue(tribeId: string) {
    await lastWrite;
    const entry = store
      .getState()
      .entries.find(
        item => item.tribeId === tribeId && item.status === 'sending',
      );
    if (!entry || !isStarted) {
      return false;
    }
    await advanceEntry(entry).catch(error => handleFailure(entry, error));
    return true;
  }

  /** Queues again the recent messages that a fault stopped, then sends everything that is queued. */
  function resumeSending() {
    const oldestTimeMs = clock.getTimeMs() - AUTOMATIC_RETRY_PERIOD_MS;
    updateEntries(
      ({status, refusal, requestedAt}) =>
        status === 'failed' &&
        !refusal &&
        Date.parse(requestedAt) > oldestTimeMs,
      {status: 'sending'},
    );
    for (const {tribeId} of store.getState().entries) {
      void drainQueue(tribeId);
    }
  }

  const getCurrentInstant = () => new Date(clock.getTimeMs()).toISOString();

  return {
    store,
    removeEntry,
    enqueueMessage(tribeId: string, content: MessageContent) {
      const ids = {tribeId, clientMessageId: generateUuid()};
      const messageId = deriveMessageId(userId, ids);
      setEntries(entries => [
        ...entries,
        {
          ...ids,
          messageId,
          content,
          requestedAt: getCurrentInstant(),
          status: 'sending',
        },
      ]);
      resumeSending();
      return messageId;
    },
    retryEntry(messageId: string) {
      updateEntry(messageId, {
        status: 'sending',
        refusal: undefined,
        requestedAt: getCurrentInstant(),
      });
      resumeSending();
    },
    startOutbox(): Unsubscribe {
      isStarted = true;
      resumeSending();
      const unsubscribe = realtime.subscribeToConnect(resumeSending);
      return () => {
        isStarted = false;
        retryTask.cancelRun();
        uploadControllers.forEach(controller => controller.abort());
        unsubscribe();
      };
    },
  };
}
