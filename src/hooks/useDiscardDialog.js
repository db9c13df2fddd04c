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
