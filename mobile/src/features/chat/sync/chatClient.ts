import type {TribeDigest} from '@samewhere/contract';
import type {Unsubscribe} from '../../../platform/types';
import {createChatSession, type ChatSession} from './chatSession';
import type {ChatDependencies} from './dependencies';
import {createHistoryCache} from './historyCache';
import {createOutbox} from './outbox';
import {createReadMarkers} from './readMarkers';

export type ChatClient = ReturnType<typeof createChatClient>;

/** One account's tribe chats: a session per tribe, and the outbox and read markers that outlive their screens. */
export function createChatClient(dependencies: ChatDependencies) {
  const {realtime} = dependencies;
  const sessions = new Map<string, ChatSession>();
  const cache = createHistoryCache(dependencies);
  const readMarkers = createReadMarkers(dependencies);
  const outbox = createOutbox(dependencies, (tribeId, message) =>
    sessions.get(tribeId)?.receiveMessage(message),
  );

  function addSession(tribeId: string) {
    const session = createChatSession(dependencies, tribeId, cache);
    // A message whose acknowledgement was lost still arrives in a broadcast or a sync.
    session.store.subscribe(({timeline}) => {
      for (const {messageId} of outbox.store.getState().entries) {
        if (timeline?.getMessage(messageId)) {
          outbox.removeEntry(messageId);
        }
      }
    });
    sessions.set(tribeId, session);
    return session;
  }

  function eraseWithdrawnMessages({tribeId, statusChanges}: TribeDigest) {
    const withdrawals = statusChanges.filter(({delta}) => delta < 0);
    if (withdrawals[0]) {
      cache.eraseMessages(
        tribeId,
        withdrawals.map(({sequence}) => sequence),
        withdrawals[0].revision,
      );
    }
  }

  return {
    outbox,
    readMarkers,
    getSession: (tribeId: string) =>
      sessions.get(tribeId) ?? addSession(tribeId),
    /** `onMarkersRecovered` follows the delivery of read markers that were set while disconnected. */
    startClient(onMarkersRecovered?: () => void): Unsubscribe {
      const subscriptions = [
        outbox.startOutbox(),
        realtime.subscribeToConnect(
          () =>
            void readMarkers
              .flushMarkers()
              .then(wasPending => wasPending && onMarkersRecovered?.()),
        ),
        realtime.subscribeToEvent('visibility:change', cache.eraseAllChats),
        realtime.subscribeToEvent('tribe:digest', eraseWithdrawnMessages),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
