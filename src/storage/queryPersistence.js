import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import * as v from 'valibot';
import { removeFromAllScopes } from './openStorage.js';

const STORAGE_NAME = 'queryCache';
// Increment when the shape of a cached response changes; a cache of another version is discarded.
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

// Android cannot read an AsyncStorage entry over 2 MB, so the growing part of the cache is capped.
const CAPPED_ROOT_KEYS = ['memberLists', 'memberProfile', 'messages'];
const MAX_CAPPED_QUERY_COUNT = 30;
const MAX_PAGE_COUNT = 2;
const LIVE_LIST_ROOT_KEYS = ['chats', 'messages'];
const MAX_LIVE_LIST_LENGTH = 30;

const PersistedClientSchema = v.object({
  buster: v.string(),
  timestamp: v.number(),
  clientState: v.object({
    queries: v.array(
      v.looseObject({
        queryKey: v.array(v.unknown()),
        queryHash: v.string(),
        state: v.looseObject({ dataUpdatedAt: v.number() }),
      }),
    ),
  }),
});

function shouldDehydrateQuery({ queryKey, state }) {
  // Moderation queues hold ID images and reports, which are never written to the phone.
  return state.data !== undefined && queryKey[0] !== 'moderation';
}

function compactQueryData({ queryKey, state: { data } }) {
  if (LIVE_LIST_ROOT_KEYS.includes(queryKey[0]) && Array.isArray(data)) {
    return data.slice(0, MAX_LIVE_LIST_LENGTH);
  }
  if (!data?.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function compactQuery(query) {
  const compactData = compactQueryData(query);
  // Data whose last refetch failed is still the best offline copy.
  return { ...query, state: { ...query.state, data: compactData, status: 'success', error: null } };
}

function compactClient(persistedClient) {
  const { queries } = persistedClient.clientState;
  const isCapped = (query) => CAPPED_ROOT_KEYS.includes(query.queryKey[0]);
  const newestCappedQueries = queries
    .filter(isCapped)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_CAPPED_QUERY_COUNT);
  const retainedQueries = [...queries.filter((query) => !isCapped(query)), ...newestCappedQueries];
  return { ...persistedClient, clientState: { queries: retainedQueries.map(compactQuery) } };
}

/** Restores the cache from the member's `storage` and keeps it saved. Resolves to an unsubscribe. */
export async function startQueryPersistence(queryClient, storage) {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_NAME,
    storage: {
      getItem: (name) => storage.read(name, PersistedClientSchema),
      // A throttled save can follow a crash, and would bring back the cache that caused it.
      setItem: (name, persistedClient) => isStopped || storage.write(name, persistedClient),
      removeItem: storage.remove,
    },
    serialize: compactClient,
    deserialize: (persistedClient) => persistedClient,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });
  await restoration;
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** Drafts and unsent messages stay: unlike the cache, they are validated when read. */
export function discardPersistedQueries() {
  return removeFromAllScopes(STORAGE_NAME);
}
