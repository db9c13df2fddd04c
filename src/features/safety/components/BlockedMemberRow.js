import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListRow } from '../../../components/index.js';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useOperationMutation } from '../../../hooks/useOperation.js';
import { recordUnblock } from '../blockCache.js';

export function BlockedMemberRow({ member: { id: memberId, nickname, blockedAt } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  // The list recycles this component for other members, so the request is tracked by key.
  const mutationKey = ['unblockMember', memberId];
  const isUnblocking = useIsMutating({ mutationKey }) > 0;
  const unblock = useOperationMutation('unblockMember', {
    mutationKey,
    onSuccess: () => {
      recordUnblock(queryClient, memberId);
      showToast(t('safety.unblock.done', { nickname }));
    },
  });

  async function confirmUnblock() {
    const isConfirmed = await requestConfirmation({
      title: t('safety.unblock.title', { nickname }),
      message: t('safety.unblock.message'),
      confirmLabel: t('safety.unblock.confirm'),
    });
    if (isConfirmed) unblock.mutate({ memberId });
  }

  return (
    <ListRow
      leading={isLargeText ? null : <Avatar photo={null} size={44} />}
      title={nickname}
      subtitle={t('safety.blocked.since', { date: formatDate(blockedAt) })}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t('safety.unblock.action')}
          aria-label={t('safety.unblock.namedAction', { nickname })}
          isBusy={isUnblocking}
          isDisabled={!isOnline}
          onPress={confirmUnblock}
        />
      }
    />
  );
}
