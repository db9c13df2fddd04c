import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useSession } from '../../../context/SessionContext.js';

/** Signs out when a moderator removes the member. */
export function useAutomaticSignOut() {
  const { t } = useTranslation();
  const { status, signOut } = useSession();
  const requestConfirmation = useConfirmation();

  useEffect(() => {
    if (status !== 'removed') return;
    signOut();
    requestConfirmation({
      art: 'locked',
      title: t('common.accountUnavailableTitle'),
      message: t('errors.accountUnavailable'),
    });
  }, [status, signOut, requestConfirmation, t]);
}
