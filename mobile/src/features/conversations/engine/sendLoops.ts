/**
 * Returns a function that drains one peer's queue. At most one loop runs for each peer, which keeps
 * the order; a call during an attempt causes one more attempt, so that no retry signal is lost.
 */
export function createSendLoops(
  sendNextMessage: (peerId: string) => Promise<boolean>,
) {
  const runningPeerIds = new Set<string>();
  const signalledPeerIds = new Set<string>();

  return async function drainQueue(peerId: string) {
    signalledPeerIds.add(peerId);
    if (runningPeerIds.has(peerId)) {
      return;
    }
    runningPeerIds.add(peerId);
    try {
      while (signalledPeerIds.delete(peerId)) {
        if (await sendNextMessage(peerId)) {
          signalledPeerIds.add(peerId);
        }
      }
    } finally {
      runningPeerIds.delete(peerId);
    }
  };
}
