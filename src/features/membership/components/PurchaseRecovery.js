import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../context/SessionContext.js';
import { useStartup } from '../../../context/StartupContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useOwnDocument } from '../../../hooks/useOwnDocument.js';
import { useBillingMutation } from '../hooks/useBillingMutation.js';
import { completeInterruptedPurchase } from '../purchaseFlow.js';

/** Completes an interrupted purchase after start-up and on reconnecting. Renders nothing. */
export function PurchaseRecovery() {
  const { t } = useTranslation();
  const showToast = useToast();
  const isMale = useMember().gender === 'male';
  const isEnabled = useStartup().isStartupComplete && isMale;
  const isOnline = useIsOnline();
  // Keeps the subscription cached, so that a chat opens with the right composer, offline too.
  useOwnDocument('subscriptions', { isEnabled });
  const { mutate } = useBillingMutation({
    onSuccess: ({ status }) => status === 'restored' && showToast(t('membership.completedToast')),
  });

  useEffect(() => {
    if (isEnabled && isOnline) mutate(completeInterruptedPurchase);
  }, [isEnabled, isOnline, mutate]);

  return null;
}
