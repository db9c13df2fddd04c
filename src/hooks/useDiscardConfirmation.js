import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/ConfirmationContext.js';

/** Returns a function that asks whether to discard input and resolves to the answer. */
export function useDiscardDialog(texts) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
      ...texts,
    });
}

/** Asks before the screen is left while `hasUnsavedInput`. `texts` overrides the dialog's own. */
export function useDiscardConfirmation(hasUnsavedInput, { onDiscard, ...texts } = {}) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardDialog(texts);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
