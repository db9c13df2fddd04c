import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchCommunityCatalog } from '../../../api/communities.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { queryKeys } from '../../../storage/queryKeys.js';

const NO_COMMUNITIES = [];

/** The whole catalog, kept on the phone. A refetch reads only changes. Options go to `useQuery`. */
export function useCommunityCatalog({ isEnabled = true, ...options } = {}) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: queryKeys.communities,
    queryFn: () =>
      fetchCommunityCatalog(apiClient, queryClient.getQueryData(queryKeys.communities)),
    enabled: isEnabled,
    ...options,
  });
  const communities = query.data?.communities ?? NO_COMMUNITIES;
  const communitiesById = useMemo(
    () => Object.fromEntries(communities.map((community) => [community.id, community])),
    [communities],
  );
  return { communities, communitiesById, query };
}
