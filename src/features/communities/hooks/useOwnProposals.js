import { usePagedOperation } from '../../../hooks/usePagedOperation.js';
import { queryKeys } from '../../../storage/queryKeys.js';

export function useOwnProposals() {
  return usePagedOperation({
    queryKey: queryKeys.ownProposals,
    operation: 'listOwnCommunityProposals',
    staleTime: 0,
  });
}
