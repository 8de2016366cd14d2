import type {Resource} from '@samewhere/contract';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../../platform/types';
import {keepFirstPage} from './pagedQuery';
import {CACHE_LIFETIME_MS} from './queryClient';

// Review queues hold reported content, which must not stay on a phone.
const PERSISTED_RESOURCES: readonly unknown[] = [
  'account',
  'badges',
  'blocks',
  'chat',
  'connections',
  'conversations',
  'events',
  'explore',
  'groups',
  'notifications',
  'profiles',
  'system',
  'tribes',
] satisfies Resource[];
const MAX_QUERY_COUNT_PER_KIND = 12;
// Android cannot read a row above about 2 MB, and a character takes up to 3 bytes.
const MAX_CHARACTER_COUNT = 650_000;

/** Fills the size budget with the newest query of every kind (first two key segments), then the second newest, and so on. */
function serializeWithinBudget(client: PersistedClient) {
  const countByKind = new Map<string, number>();
  let characterCount = 0;
  const queries = [...client.clientState.queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .map(query => {
      const kind = String(query.queryKey.slice(0, 2));
      const rank = countByKind.get(kind) ?? 0;
      countByKind.set(kind, rank + 1);
      // A failed refetch keeps its data; the error itself is not worth restoring.
      return {
        rank,
        query: {
          ...query,
          state: {
            ...query.state,
            status: 'success',
            error: null,
            fetchFailureReason: null,
          },
        },
      };
    })
    .filter(({rank}) => rank < MAX_QUERY_COUNT_PER_KIND)
    .sort((first, second) => first.rank - second.rank)
    .map(({query}) => JSON.stringify(query))
    .filter(json => (characterCount += json.length) <= MAX_CHARACTER_COUNT);
  // This runs every second while a tribe is busy, so the measured JSON is not serialized again.
  return `{"timestamp":${client.timestamp},"buster":${JSON.stringify(client.buster)},"clientState":{"mutations":[],"queries":[${queries.join()}]}}`;
}

export function createPersistOptions(
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      serialize: serializeWithinBudget,
    }),
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      serializeData: keepFirstPage,
      shouldDehydrateQuery: ({queryKey, state}) =>
        state.data !== undefined && PERSISTED_RESOURCES.includes(queryKey[0]),
    },
  };
}
