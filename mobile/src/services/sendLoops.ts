/**
 * Returns a function that drains one chat's queue. At most one loop runs for each chat, which keeps
 * the order; a call during an attempt causes one more attempt, so that no retry signal is lost.
 */
export function createSendLoops(
  sendNextMessage: (chatId: string) => Promise<boolean>,
) {
  const runningChatIds = new Set<string>();
  const signalledChatIds = new Set<string>();

  return async function drainQueue(chatId: string) {
    signalledChatIds.add(chatId);
    if (runningChatIds.has(chatId)) {
      return;
    }
    runningChatIds.add(chatId);
    try {
      while (signalledChatIds.delete(chatId)) {
        if (await sendNextMessage(chatId)) {
          signalledChatIds.add(chatId);
        }
      }
    } finally {
      runningChatIds.delete(chatId);
    }
  };
}
