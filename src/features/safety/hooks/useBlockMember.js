import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useOperationMutation } from '../../../hooks/useOperation.js';
import { recordBlock } from '../blockCache.js';

/** Returns `blockMember({ id, nickname })`, which asks first and resolves to true once blocked. */
export function useBlockMember() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const blockMutation = useOperationMutation('blockMember');

  return async function blockMember({ id: memberId, nickname }) {
    const isConfirmed = await requestConfirmation({
      art: 'shield',
      title: t('safety.block.title', { nickname }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    showToast(t('safety.block.pending'), 'info');
    try {
      await blockMutation.mutateAsync({ memberId });
    } catch {
      // The mutation has already shown the error.
      return false;
    }
    recordBlock(queryClient, { id: memberId, nickname });
    showToast(t('safety.block.done', { nickname }));
    return true;
  };
}
