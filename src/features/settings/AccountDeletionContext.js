import { useMutation } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { callOperation } from '../../api/operations.js';
import { useConfirmation } from '../../context/ConfirmationContext.js';
import { useApiClient } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';

const AccountDeletionContext = createContext(null);

/**
 * Holds the erasure request above the flows, because its first step changes the member's status
 * and so unmounts the screen that started it. The response or the disappearance of the users
 * document, whichever comes first, signs out and confirms.
 */
export function AccountDeletionProvider({ children }) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { authUser, member, signOut } = useSession();
  const requestConfirmation = useConfirmation();
  const previousMemberIdRef = useRef(null);
  const deletedUserIdRef = useRef(null);

  function completeDeletion(userId) {
    if (deletedUserIdRef.current === userId) return;
    deletedUserIdRef.current = userId;
    signOut();
    requestConfirmation({
      art: 'bouquet',
      title: t('settings.deletion.doneTitle'),
      message: t('settings.deletion.doneMessage'),
    });
  }

  const handleDocumentErased = useEffectEvent(completeDeletion);
  useEffect(() => {
    const previousMemberId = previousMemberIdRef.current;
    previousMemberIdRef.current = member?.id;
    if (previousMemberId && member === null) handleDocumentErased(previousMemberId);
  }, [member]);

  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: () => callOperation(apiClient, 'eraseMemberData'),
    onSuccess: (_, userId) => completeDeletion(userId),
  });
  const deletion = { eraseAccount: () => mutateAsync(authUser.uid), isErasing: isPending, error };

  return <AccountDeletionContext value={deletion}>{children}</AccountDeletionContext>;
}

/** Returns `{ eraseAccount, isErasing, error }`. `eraseAccount` rejects with that error. */
export function useAccountDeletion() {
  return useContext(AccountDeletionContext);
}
