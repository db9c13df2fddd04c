import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useSession } from '../../../context/SessionContext.js';

/** Signs out when a moderator removes the member, or when their users document is erased. */
export function useAutomaticSignOut() {
  const { t } = useTranslation();
  const { status, member, signOut } = useSession();
  const requestConfirmation = useConfirmation();
  const hadMemberRef = useRef(false);

  useEffect(() => {
    if (hadMemberRef.current && member === null) signOut();
    hadMemberRef.current = Boolean(member);
  }, [member, signOut]);

  useEffect(() => {
    if (status !== 'removed') return;
    signOut();
    requestConfirmation({
      art: 'locked',
      title: t('common.accountUnavailableTitle'),
      message: t('errors.accountUnavailable'),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }, [status, signOut, requestConfirmation, t]);
}
