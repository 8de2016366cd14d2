import {ApiError} from '@samewhere/contract';
import {selectPeerRecord} from '@samewhere/mobile/src/features/conversations/engine/state';
import {NetworkError} from '@samewhere/mobile/src/services/api/NetworkError';
import {
  acceptRequests,
  sendOpeners,
  sendReply,
  sendRomanticConnects,
  type Phone,
} from './phoneActions';

const RESPONSE_DELAY_MS = 1500;
const ROMANTIC_POLL_INTERVAL_MS = 10_000;

type PhoneAction = (phone: Phone) => Promise<void>;

/** Reacts to the phone's events until the returned function is called. */
export function runScript(phone: Phone) {
  const {engine, realtime, script} = phone;
  const timers = new Map<string, NodeJS.Timeout>();
  let lastAction = Promise.resolve();

  /** Actions run one at a time, so that two signals cannot send the same opener twice. */
  function enqueueAction(action: PhoneAction) {
    lastAction = lastAction
      .then(() => action(phone))
      .catch((error: Error) => {
        // A block, an unmatch or a suspension causes refusals.
        if (!(error instanceof ApiError || error instanceof NetworkError)) {
          phone.reportError(error);
        }
      });
  }

  function debounceAction(timerKey: string, action: PhoneAction) {
    clearTimeout(timers.get(timerKey));
    timers.set(
      timerKey,
      setTimeout(() => enqueueAction(action), RESPONSE_DELAY_MS),
    );
  }

  function handleServerChange() {
    enqueueAction(sendOpeners);
    debounceAction('requests', acceptRequests);
  }

  const subscriptions = [
    realtime.subscribeToConnect(handleServerChange),
    realtime.subscribeToEvent('cache:invalidate', ({resources}) => {
      if (
        resources.includes('conversations') ||
        resources.includes('connections')
      ) {
        handleServerChange();
      }
    }),
    engine.store.subscribe(({peers}, previousState) => {
      for (const [peerId, {lastMessage}] of Object.entries(peers)) {
        const previousMessage = selectPeerRecord(
          previousState,
          peerId,
        ).lastMessage;
        if (
          lastMessage?.isOwn === false &&
          lastMessage.id !== previousMessage?.id
        ) {
          debounceAction(`reply:${peerId}`, () =>
            sendReply(phone, peerId, lastMessage),
          );
        }
      }
    }),
  ];
  if (script.sendsRomanticConnects) {
    // The server announces no change to the Explore stack.
    timers.set(
      'romantic',
      setInterval(
        () => enqueueAction(sendRomanticConnects),
        ROMANTIC_POLL_INTERVAL_MS,
      ),
    );
  }

  return function stopScript() {
    subscriptions.forEach(unsubscribe => unsubscribe());
    timers.forEach(timer => clearTimeout(timer));
    return lastAction;
  };
}
