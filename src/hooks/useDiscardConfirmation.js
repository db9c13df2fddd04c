import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/ConfirmationContext.js';

/** Asks before the screen is left while `hasUnsavedInput`. `texts` overrides the dialog's own. */
export function useDiscardConfirmation(hasUnsavedInput, texts) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
      ...texts,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
