import { useStartup } from '../../../context/StartupContext.js';
import { useOperationQuery } from '../../../hooks/useOperation.js';
import { queryKeys } from '../../../storage/queryKeys.js';

/** Returns `{ receivedCount, remainingLikeCount }`, or undefined until it has loaded. */
export function useLikeSummary() {
  const { isStartupComplete } = useStartup();
  return useOperationQuery({
    queryKey: queryKeys.likeSummary,
    operation: 'getLikeSummary',
    enabled: isStartupComplete,
  }).data;
}
