import {
  ApiError,
  type ConversationPreview,
  type MessageContent,
} from '@samewhere/contract';
import type {Unsubscribe} from '../../../platform/types';
import {NetworkError} from '../../../services/api/NetworkError';
import {createSendLoops} from '../../../services/sendLoops';
import type {MessagingContext, MessagingDependencies} from './context';
import {receiveMessage} from './inbox';
import {createContextLoader} from './loadContext';
import {enqueueMessage, requeueMessage, sendNextMessage} from './outbox';
import {getSafetyNumber, refreshPeerKey, setKeyTrust} from './peerKeys';
import {watchPresence} from './presence';
import {markConversationRead, reconcileConversation} from './reconciliation';
import {createMessagingStore} from './state';

const MIN_RETRY_INTERVAL_MS = 25_000;
const RETRY_JITTER_MS = 10_000;

export type MessagingEngine = ReturnType<typeof createMessagingEngine>;

type PeerOperation<Args extends unknown[], Result> = (
  context: MessagingContext,
  peerId: string,
  ...args: Args
) => Result | Promise<Result>;

/** One account's private messaging: keys, encrypted history, outbox and presence. It does nothing until `startEngine`. */
export function createMessagingEngine(dependencies: MessagingDependencies) {
  const {realtime, getCurrentTime, reportError} = dependencies;
  const store = createMessagingStore();
  const loadContext = createContextLoader(dependencies, store);
  let isRunning = false;
  const drainQueue = createSendLoops(
    async peerId => isRunning && sendNextMessage(await loadContext(), peerId),
  );

  /** Refusals and network errors are expected here: the next retry signal repeats the work. */
  function runInBackground(
    task: (context: MessagingContext) => Promise<unknown>,
  ) {
    loadContext()
      .then(task)
      .catch((error: Error) => {
        if (!(error instanceof ApiError || error instanceof NetworkError)) {
          reportError(error);
        }
      });
  }

  const flushOutbox = (peerId: string) =>
    runInBackground(() => drainQueue(peerId));

  function retryPendingWork() {
    runInBackground(context => {
      for (const [peerId, {outbox}] of Object.entries(store.getState().peers)) {
        if (outbox.length > 0) {
          flushOutbox(peerId);
        }
      }
      return context.ensureKeyRegistered();
    });
  }

  function bindOperation<Args extends unknown[], Result>(
    operation: PeerOperation<Args, Result>,
  ) {
    return async (peerId: string, ...args: Args) =>
      operation(await loadContext(), peerId, ...args);
  }

  /** The result resolves when the change is stored, without waiting for the delivery. */
  function bindOutboxOperation<Args extends unknown[]>(
    operation: PeerOperation<Args, void>,
  ) {
    return bindOperation(async (context, peerId, ...args: Args) => {
      await operation(context, peerId, ...args);
      flushOutbox(peerId);
    });
  }

  function startEngine(): Unsubscribe {
    isRunning = true;
    const retryTimer = setInterval(
      retryPendingWork,
      MIN_RETRY_INTERVAL_MS + Math.random() * RETRY_JITTER_MS,
    );
    const subscriptions = [
      ...watchPresence(realtime, store),
      realtime.subscribeToEvent('dm:deliver', (envelope, acknowledge) =>
        runInBackground(async context =>
          acknowledge(await receiveMessage(context, envelope)),
        ),
      ),
      realtime.subscribeToEvent('presence:online', ({userId}) =>
        flushOutbox(userId),
      ),
      // Sent when a peer registers a key, and when a connection starts or ends.
      realtime.subscribeToEvent('cache:invalidate', ({resources}) => {
        if (resources.includes('conversations')) {
          retryPendingWork();
        }
      }),
      realtime.subscribeToConnect(retryPendingWork),
    ];
    retryPendingWork();
    return () => {
      isRunning = false;
      clearInterval(retryTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  /** Marks the conversation read, and keeps it so until the returned function is called. */
  function focusConversation(peerId: string): Unsubscribe {
    store.setState({focusedPeerId: peerId});
    runInBackground(context => markConversationRead(context, peerId));
    return () => {
      if (store.getState().focusedPeerId === peerId) {
        store.setState({focusedPeerId: null});
      }
    };
  }

  return {
    store,
    startEngine,
    retryPendingWork,
    focusConversation,
    reconcileConversation: (conversation: ConversationPreview) =>
      runInBackground(context => reconcileConversation(context, conversation)),
    saveDraft: (peerId: string, draft: string) =>
      runInBackground(({history}) =>
        history.updatePeer(peerId, peer =>
          peer.draft === draft ? null : {draft},
        ),
      ),
    /** Resolves when the message is stored, without waiting for the delivery. */
    async sendMessage(peerId: string, content: MessageContent) {
      await enqueueMessage(
        {store, getCurrentTime, loadContext},
        peerId,
        content,
      );
      flushOutbox(peerId);
    },
    retryMessage: bindOutboxOperation(requeueMessage),
    setKeyTrust: bindOutboxOperation(setKeyTrust),
    refreshPeerKey: bindOperation(refreshPeerKey),
    getSafetyNumber: bindOperation(getSafetyNumber),
    loadTimeline: bindOperation(({history}, peerId) =>
      history.loadTimeline(peerId),
    ),
    loadPreviousPage: bindOperation(({history}, peerId) =>
      history.loadPreviousPage(peerId),
    ),
    deleteHistory: bindOperation(({history}, peerId) =>
      history.deleteHistory(peerId),
    ),
    deleteFailedMessage: bindOperation(({history}, peerId, index: number) =>
      history.deleteFailedMessage(peerId, index),
    ),
  };
}
