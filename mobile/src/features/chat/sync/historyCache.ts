import {
  chatSenderSchema,
  chatSyncStateSchema,
  revisionSchema,
  tribeMessageSchema,
} from '@samewhere/contract';
import {z} from 'zod';
import {createSerialQueue} from '../../../services/serialQueue';
import {readJsonItem} from '../../../services/storage';
import type {ChatDependencies} from './dependencies';

export const MAX_CACHED_MESSAGE_COUNT = 100;
export const MAX_CACHED_TRIBE_COUNT = 20;
const INDEX_KEY = 'tribe-chats';

const cachedChatSchema = chatSyncStateSchema.extend({
  startSequence: revisionSchema,
  messages: z.array(tribeMessageSchema),
  senders: z.array(chatSenderSchema),
});
type CachedChat = z.infer<typeof cachedChatSchema>;

export type HistoryCache = ReturnType<typeof createHistoryCache>;

const getChatKey = (tribeId: string) => `tribe-chat:${tribeId}`;

/** The latest messages of the most recently opened tribes. Operations run in call order, so a write cannot follow its erasure. */
export function createHistoryCache({
  cacheStorage,
  reportError,
}: Pick<ChatDependencies, 'cacheStorage' | 'reportError'>) {
  const runInOrder = createSerialQueue();
  const enqueueOperation = <Result>(operation: () => Promise<Result>) =>
    runInOrder(operation).catch((error: Error) => {
      reportError(error);
      return null;
    });

  const readChat = (tribeId: string) =>
    readJsonItem(cacheStorage, getChatKey(tribeId), cachedChatSchema);
  const writeChat = (tribeId: string, chat: CachedChat) =>
    cacheStorage.setItem(getChatKey(tribeId), JSON.stringify(chat));

  /** Replaces the list of cached tribes, most recent first, and erases those that leave it. */
  async function updateIndex(getNextIds: (tribeIds: string[]) => string[]) {
    const tribeIds =
      (await readJsonItem(cacheStorage, INDEX_KEY, z.array(z.string()))) ?? [];
    const nextIds = getNextIds(tribeIds);
    await cacheStorage.removeItems(
      tribeIds.filter(id => !nextIds.includes(id)).map(getChatKey),
    );
    await cacheStorage.setItem(INDEX_KEY, JSON.stringify(nextIds));
  }

  return {
    loadChat: (tribeId: string) => enqueueOperation(() => readChat(tribeId)),
    saveChat: (tribeId: string, chat: CachedChat) =>
      void enqueueOperation(async () => {
        await updateIndex(tribeIds =>
          [...new Set([tribeId, ...tribeIds])].slice(0, MAX_CACHED_TRIBE_COUNT),
        );
        await writeChat(tribeId, chat);
      }),
    /** For messages withdrawn at `revision` or later. The next sync returns their tombstones. */
    eraseMessages: (tribeId: string, sequences: number[], revision: number) =>
      void enqueueOperation(async () => {
        const chat = await readChat(tribeId);
        if (chat) {
          await writeChat(tribeId, {
            ...chat,
            revision: Math.min(chat.revision, revision - 1),
            messages: chat.messages.filter(
              ({sequence, status}) =>
                status !== 'visible' || !sequences.includes(sequence),
            ),
          });
        }
      }),
    eraseChat: (tribeId: string) =>
      void enqueueOperation(() =>
        updateIndex(tribeIds => tribeIds.filter(id => id !== tribeId)),
      ),
    eraseAllChats: () => void enqueueOperation(() => updateIndex(() => [])),
  };
}
