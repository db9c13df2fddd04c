import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Screen, Spinner, StateView, SubmitFooter } from '../../components/index.js';
import { useSession } from '../../context/SessionContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme/index.js';
import { useAccountDeletion } from './AccountDeletionContext.js';

export function DeletionProgressScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const isOnline = useIsOnline();
  const { eraseAccount, isErasing, error } = useAccountDeletion();
  const isInterrupted = !isOnline || Boolean(error);

  function resumeErasure() {
    // The footer shows the failure, from `error`.
    if (!isErasing) eraseAccount().catch(() => {});
  }

  const handleOnline = useEffectEvent(resumeErasure);
  useEffect(() => {
    if (isOnline) handleOnline();
  }, [isOnline]);

  const footer = isInterrupted && (
    <>
      <SubmitFooter label={t('common.retry')} error={error} onSubmit={resumeErasure} />
      <Button variant="text" label={t('common.signOut')} onPress={signOut} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StateView
        art={isInterrupted ? 'cloud-with-rain' : 'broom'}
        title={t(`settings.deletion.${isInterrupted ? 'interruptedTitle' : 'progressTitle'}`)}
        message={t('settings.deletion.progressMessage')}
      >
        {!isInterrupted && <Spinner style={styles.spinner} />}
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: spacing.md },
});
