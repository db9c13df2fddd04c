import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchPage } from '../api/operations.js';
import { useApiClient } from '../context/ServicesContext.js';

// An item can move between pages while the member scrolls.
function collectUniqueItems(pages) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

// A refetch requests every loaded page, so it is automatic only while there is at most one.
const hasAtMostOnePage = (query) => (query.state.data?.pages.length ?? 0) <= 1;

/** Pages through an operation that returns `{ items, nextCursor }`. The result suits PagedList. */
export function usePagedOperation({ queryKey, operation, input, ...options }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(apiClient, operation, input, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnWindowFocus: hasAtMostOnePage,
    ...options,
  });
  const items = useMemo(() => collectUniqueItems(query.data?.pages ?? []), [query.data]);

  function refreshFirstPage() {
    queryClient.setQueryData(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: query.dataUpdatedAt },
    );
    return query.refetch();
  }

  return { query, items, refresh: refreshFirstPage };
}
