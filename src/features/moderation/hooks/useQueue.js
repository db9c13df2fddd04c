import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { usePagedOperation } from '../../../hooks/usePagedOperation.js';
import { queryKeys } from '../../../storage/queryKeys.js';
import { findCurrentIndex, QUEUE_DEFINITIONS } from '../queueDefinitions.js';

export const POLLING_INTERVAL_MS = 30_000;
// Shorter than the 5 minutes for which an ID image URL is valid.
const REFETCH_INTERVAL_MS = 4 * 60_000;
const PREFETCH_ITEM_COUNT = 3;

function summarizePages({ pages, pageParams }, summarizeItem) {
  const addSummary = (item) => ({ ...item, ...summarizeItem(item) });
  return {
    pages: pages.map((page) => ({ ...page, items: page.items.map(addSummary) })),
    pageParams,
  };
}

/** One queue, shown an item at a time. The current item stays in place across refetches. */
export function useQueue(queueName) {
  const { operation, summarizeItem, omitResolved } = QUEUE_DEFINITIONS[queueName];
  // Filtered out rather than deleted from the cache: a response in flight could restore them.
  const [resolvedIds, setResolvedIds] = useState([]);
  const [selection, setSelection] = useState({ id: null, index: 0 });
  const list = usePagedOperation({
    queryKey: queryKeys.moderationQueue(queueName),
    operation,
    select: (data) => summarizePages(data, summarizeItem),
    refetchOnWindowFocus: true,
  });
  const items = useMemo(
    () => list.items.map((item) => omitResolved(item, resolvedIds)).filter(Boolean),
    [list.items, omitResolved, resolvedIds],
  );

  const index = findCurrentIndex(items, selection);
  const item = items[index];
  const id = item?.id ?? null;
  if (id !== selection.id || index !== selection.index) setSelection({ id, index });

  const { hasNextPage, isFetching, isError, fetchNextPage, refetch } = list.query;
  const shouldPrefetch =
    hasNextPage && !isFetching && !isError && items.length - index <= PREFETCH_ITEM_COUNT;
  useEffect(() => {
    if (shouldPrefetch) fetchNextPage();
  }, [shouldPrefetch, fetchNextPage]);

  // Not `refetchInterval`, which every next page restarts, letting the first page's URLs expire.
  const intervalMs = item ? REFETCH_INTERVAL_MS : POLLING_INTERVAL_MS;
  useEffect(() => {
    const timer = setInterval(() => focusManager.isFocused() && refetch(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, refetch]);

  function markResolved(ids) {
    const newResolvedIds = [...resolvedIds, ...ids];
    setResolvedIds(newResolvedIds);
    if (items.every((openItem) => !omitResolved(openItem, newResolvedIds))) list.refresh();
  }

  return {
    query: list.query,
    items,
    item,
    index,
    selectItem: (itemId) => setSelection({ id: itemId, index }),
    markResolved,
  };
}
