import { useEffect, useMemo } from 'react';
import { useStartup } from '../../../context/StartupContext.js';
import { usePagedOperation } from '../../../hooks/usePagedOperation.js';
import { queryKeys } from '../../../storage/queryKeys.js';
import { interleaveAds } from '../searchResults.js';

/** Returns the paged list of result rows, ads included. */
export function useSearchResults(filters) {
  const { completeStartup } = useStartup();
  const list = usePagedOperation({
    queryKey: queryKeys.search(filters),
    operation: 'searchMembers',
    input: { filters },
  });
  const { data, isFetching } = list.query;
  const rows = useMemo(
    () => interleaveAds(list.items, data?.pages.at(-1).ads ?? []),
    [list.items, data],
  );

  useEffect(() => {
    if (!isFetching) completeStartup();
  }, [isFetching, completeStartup]);

  return { ...list, items: rows };
}
