import { useMutation, useQueryClient } from '@tanstack/react-query';
import { callOperation } from '../../../api/operations.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useMember } from '../../../context/SessionContext.js';
import { queryKeys } from '../../../storage/queryKeys.js';

/** A mutation whose variable is `(dependencies) => promise`, a function of `purchaseFlow.js`. */
export function useBillingMutation(options) {
  const { apiClient, billingService } = useServices();
  const queryClient = useQueryClient();
  const memberId = useMember().id;

  async function applyReceipt(receipt) {
    const result = await callOperation(apiClient, 'applyReceipt', { receipt });
    // The response can arrive before the listener's snapshot, and the chat must open unlocked.
    const { plan, endsAt } = result;
    queryClient.setQueryData(queryKeys.ownDocument('subscriptions', memberId), (subscription) =>
      subscription?.endsAt >= endsAt
        ? subscription
        : { ...subscription, plan, endsAt, active: true },
    );
    return result;
  }

  return useMutation({
    mutationFn: (runFlow) => runFlow({ billingService, applyReceipt }),
    ...options,
  });
}
