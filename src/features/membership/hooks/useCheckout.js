import { useState } from 'react';
import { purchasePlan, restorePurchases } from '../purchaseFlow.js';
import { useBillingMutation } from './useBillingMutation.js';

const SUCCESS_STATUSES = ['purchased', 'restored'];

/** Runs one purchase or restore at a time. `onSuccess` is skipped once the screen has closed. */
export function useCheckout({ onSuccess }) {
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  // Stays set through a failed restore, so that the member is not offered a second payment.
  const mutation = useBillingMutation({
    onSuccess: ({ status }) => setIsUnconfirmed(status === 'unconfirmed'),
  });

  function startFlow(runFlow) {
    if (mutation.isPending) return;
    mutation.mutate(runFlow, {
      onSuccess: ({ status }) => {
        const isConfirmedLate = isUnconfirmed && status === 'upToDate';
        if (SUCCESS_STATUSES.includes(status) || isConfirmedLate) onSuccess();
      },
    });
  }

  const isRestore = mutation.variables === restorePurchases;
  return {
    status: mutation.data?.status,
    error: mutation.error,
    isUnconfirmed,
    isPurchasing: mutation.isPending && !isRestore,
    isRestoring: mutation.isPending && isRestore,
    purchase: (plan) => startFlow((dependencies) => purchasePlan(dependencies, plan)),
    restore: () => startFlow(restorePurchases),
  };
}
