import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from '../api/errorCodes.js';
import { queryKeys } from './queryKeys.js';

const STALE_TIME_MS = 60_000;
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // The default mode would queue a mutation offline and run it later, unannounced.
      mutations: { networkMode: 'always' },
    },
  });
  // Moderation data holds evidence and short-lived ID image URLs, so it leaves with its screen.
  queryClient.setQueryDefaults(queryKeys.moderation, { staleTime: 0, gcTime: 0 });
  return queryClient;
}
