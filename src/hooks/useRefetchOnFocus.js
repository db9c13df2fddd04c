import { useFocusEffect } from '@react-navigation/native';
import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Tab screens stay mounted; this refetches stale queries under `queryKey` when one is shown. */
export function useRefetchOnFocus(queryKey) {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: JSON.parse(queryHash), stale: true, type: 'active' };
      queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient, queryHash]),
  );
}
