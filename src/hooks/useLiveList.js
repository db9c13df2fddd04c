import { useMutation, useQueryClient } from '@tanstack/react-query';
import { appendOlderItems, mergeNewestPage } from '../storage/pageMerging.js';
import { useLiveQuery } from './useLiveQuery.js';

const NO_ITEMS = [];

/**
 * A newest-first list with a listener on its first page; `fetchOlder(oldestId)` reads each further
 * page once. Widening the listener instead would read every loaded page again. Suits PagedList.
 */
export function useLiveList({ queryKey, subscribe, fetchOlder, pageSize, sortField }) {
  const queryClient = useQueryClient();

  function subscribeAndMerge(onData, onError) {
    let hasSnapshot = false;
    return subscribe((newestPage) => {
      // Older pages from before this listener started can be out of date.
      const loadedItems = (hasSnapshot && queryClient.getQueryData(queryKey)) || NO_ITEMS;
      hasSnapshot = true;
      onData(mergeNewestPage(loadedItems, newestPage, { pageSize, sortField }));
    }, onError);
  }

  const liveQuery = useLiveQuery({ queryKey, subscribe: subscribeAndMerge });
  const items = liveQuery.data ?? NO_ITEMS;
  const oldestId = items.at(-1)?.id;

  const olderPage = useMutation({
    mutationFn: (cursorId) => fetchOlder(cursorId),
    networkMode: 'online',
    onSuccess: (olderItems, cursorId) =>
      queryClient.setQueryData(queryKey, (loadedItems) =>
        loadedItems?.some(({ id }) => id === cursorId)
          ? appendOlderItems(loadedItems, olderItems)
          : loadedItems,
      ),
  });
  const isLastPageLoaded =
    olderPage.isSuccess &&
    olderPage.data.length < pageSize &&
    oldestId === (olderPage.data.at(-1)?.id ?? olderPage.variables);

  const query = {
    ...liveQuery,
    error: liveQuery.error ?? olderPage.error,
    hasNextPage: items.length >= pageSize && !isLastPageLoaded,
    isFetchingNextPage: olderPage.isPending,
    isFetchNextPageError: olderPage.isError,
    isPaused: olderPage.isPaused,
    fetchNextPage: () => {
      if (!olderPage.isPending) olderPage.mutate(oldestId);
    },
  };

  function restartListener() {
    liveQuery.refetch();
    return { error: null };
  }

  return { query, items, refresh: restartListener };
}
