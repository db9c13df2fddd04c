import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useSession } from '../../../context/SessionContext.js';

/** Returns a function that asks first and then signs out. `texts` overrides the dialog's own. */
export function useSignOutConfirmation(texts) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const requestConfirmation = useConfirmation();

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('common.signOut'),
      ...texts,
    });
    if (isConfirmed) await signOut();
  };
}
