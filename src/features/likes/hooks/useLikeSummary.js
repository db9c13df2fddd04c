import { DAY_MS } from '@hidamari/functions/domain/durations.js';
import { JST_OFFSET_MS } from '@hidamari/functions/domain/japanTime.js';
import { useStartup } from '../../../context/StartupContext.js';
import { useOperationQuery } from '../../../hooks/useOperation.js';
import { queryKeys } from '../../../storage/queryKeys.js';

// The phone's clock can be ahead of the server's.
const CLOCK_SKEW_MARGIN_MS = 5000;

function computeMsUntilLikeReset() {
  return DAY_MS - ((Date.now() + JST_OFFSET_MS - CLOCK_SKEW_MARGIN_MS) % DAY_MS);
}

/** Returns `{ receivedCount, remainingLikeCount }`, or undefined until it has loaded. */
export function useLikeSummary() {
  const { isStartupComplete } = useStartup();
  return useOperationQuery({
    queryKey: queryKeys.likeSummary,
    operation: 'getLikeSummary',
    enabled: isStartupComplete,
    refetchInterval: computeMsUntilLikeReset,
  }).data;
}
