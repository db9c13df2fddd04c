import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useMember } from '../../../context/SessionContext.js';

/** Returns a function that tells a member without an approved ID why an action is locked. */
export function useVerificationPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { idStatus } = useMember();

  return useCallback(async () => {
    // The server can refuse an action before the revocation of an approval has reached the phone.
    const promptKey = `verification.prompt.${idStatus === 'approved' ? 'none' : idStatus}`;
    const isConfirmed = await requestConfirmation({
      art: idStatus === 'pending' ? 'hourglass-not-done' : 'identification-card',
      title: t(`${promptKey}.title`),
      message: t(`${promptKey}.message`),
      confirmLabel: t(`${promptKey}.action`),
      cancelLabel: t('common.later'),
    });
    if (isConfirmed) navigation.navigate('Verification');
  }, [idStatus, navigation, requestConfirmation, t]);
}
