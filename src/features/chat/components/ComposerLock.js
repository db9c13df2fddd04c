import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, Skeleton, SkeletonBlock } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { sizes } from '../../../theme/index.js';
import { useSubscription } from '../../membership/hooks/useSubscription.js';

function UnlockPrompt({ reason, ...buttonProps }) {
  return (
    <>
      <AppText variant="caption" color="textMuted" isCentered>
        {reason}
      </AppText>
      <Button {...buttonProps} />
    </>
  );
}

function UpgradePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatJstDate } = useFormatters();
  const { subscription } = useSubscription();
  return (
    <UnlockPrompt
      reason={
        subscription
          ? t('chat.lock.planEnded', { date: formatJstDate(subscription.endsAt) })
          : t('chat.lock.noPlan')
      }
      icon="ribbon"
      label={t('chat.lock.upgrade')}
      onPress={() => navigation.navigate('Membership', { shouldReturnAfterPurchase: true })}
    />
  );
}

function VerifyPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPending = useMember().idStatus === 'pending';
  return (
    <UnlockPrompt
      reason={t(isPending ? 'chat.lock.idPending' : 'chat.lock.idRequired')}
      variant={isPending ? 'secondary' : 'primary'}
      icon="shield-checkmark"
      label={t(isPending ? 'chat.lock.viewIdStatus' : 'chat.lock.verifyId')}
      onPress={() => navigation.navigate('Verification')}
    />
  );
}

/** What replaces the send box under `restriction`, a result of `useSendRestriction`. */
export function ComposerLock({ restriction }) {
  const { t } = useTranslation();
  if (restriction === 'subscriptionRequired') return <UpgradePrompt />;
  if (restriction === 'idVerificationRequired') return <VerifyPrompt />;
  if (restriction === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={sizes.button} />
      </Skeleton>
    );
  }
  const message = t(restriction === 'matchClosed' ? 'chat.lock.closed' : 'chat.lock.suspended');
  return <Notice tone="neutral" icon="lock-closed" message={message} />;
}
