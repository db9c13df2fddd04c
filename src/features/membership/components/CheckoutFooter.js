import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice } from '../../../components/index.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { spacing } from '../../../theme/index.js';

const NOTICE_BY_STATUS = {
  cancelled: { tone: 'neutral', icon: 'information-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  unavailable: { tone: 'warning', icon: 'storefront' },
  unconfirmed: { tone: 'warning', icon: 'time' },
  nothingToRestore: { tone: 'neutral', icon: 'information-circle' },
  upToDate: { tone: 'success', icon: 'checkmark-circle' },
};

function OutcomeNotice({ status, error }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error) {
    return (
      <Notice {...NOTICE_BY_STATUS.failed} message={getErrorMessage(error)} style={styles.notice} />
    );
  }
  if (!NOTICE_BY_STATUS[status]) return null;
  return (
    <Notice
      {...NOTICE_BY_STATUS[status]}
      title={t(`membership.outcomes.${status}.title`)}
      message={t(`membership.outcomes.${status}.message`)}
      style={styles.notice}
    />
  );
}

/** `checkout` is the result of `useCheckout`; `plan` is undefined if the store lists none. */
export function CheckoutFooter({ checkout, plan, isExtension }) {
  const { t } = useTranslation();
  const { formatYen } = useFormatters();
  const isOffline = !useIsOnline();
  const { isUnconfirmed, isPurchasing, isRestoring } = checkout;
  const status = checkout.status ?? (plan ? null : 'unavailable');

  return (
    <>
      <OutcomeNotice status={status} error={checkout.error} />
      {plan && !isUnconfirmed && (
        <Button
          label={t(isExtension ? 'membership.extend' : 'membership.buy', {
            period: t('membership.months', { count: plan.monthCount }),
            price: formatYen(plan.priceYen),
          })}
          isBusy={isPurchasing}
          isDisabled={isOffline || isRestoring}
          onPress={() => checkout.purchase(plan.plan)}
        />
      )}
      <Button
        variant={isUnconfirmed ? 'primary' : 'text'}
        label={t(isUnconfirmed ? 'membership.finishPurchase' : 'membership.restore')}
        isBusy={isRestoring}
        isDisabled={isOffline || isPurchasing}
        onPress={checkout.restore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
