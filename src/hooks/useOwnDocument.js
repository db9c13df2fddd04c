import { subscribeToDocument } from '../api/snapshots.js';
import { useApiClient } from '../context/ServicesContext.js';
import { useMember } from '../context/SessionContext.js';
import { queryKeys } from '../storage/queryKeys.js';
import { useLiveQuery } from './useLiveQuery.js';

/** Listens to the member's own document in 'profiles', 'settings' or 'subscriptions'. */
export function useOwnDocument(collectionName, { isEnabled = true } = {}) {
  const apiClient = useApiClient();
  const memberId = useMember().id;
  return useLiveQuery({
    queryKey: queryKeys.ownDocument(collectionName, memberId),
    subscribe: (onData, onError) =>
      subscribeToDocument(apiClient, `${collectionName}/${memberId}`, onData, onError),
    isEnabled,
  });
}
