import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useOperationMutation } from '../../../hooks/useOperation.js';
import { useBlockMember } from '../../safety/hooks/useBlockMember.js';
import { closeCachedChat } from '../chatCache.js';

/** The actions of the chat's menu. `partner` is `{ id, nickname }`. */
export function useChatActions({ matchId, isMuted }, partner) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const blockMember = useBlockMember();

  function leaveChat() {
    if (navigation.isFocused()) navigation.goBack();
  }

  const muteMutation = useOperationMutation('setChatMuted', {
    onSuccess: (_, input) => showToast(t(input.isMuted ? 'chat.mutedToast' : 'chat.unmutedToast')),
  });
  const unmatchMutation = useOperationMutation('closeMatch', {
    onSuccess: () => {
      closeCachedChat(queryClient, partner.id);
      showToast(t('chat.unmatchedToast'));
      leaveChat();
    },
  });

  async function unmatchPartner() {
    const isConfirmed = await requestConfirmation({
      art: 'leaf-fluttering-in-wind',
      title: t('chat.unmatchTitle', { nickname: partner.nickname }),
      message: t('chat.unmatchMessage', { nickname: partner.nickname }),
      confirmLabel: t('chat.unmatch'),
      isDestructive: true,
    });
    if (isConfirmed) unmatchMutation.mutate({ matchId });
  }

  async function blockPartner() {
    if (await blockMember(partner)) leaveChat();
  }

  return {
    viewProfile: () => navigation.navigate('ProfileDetail', { memberId: partner.id }),
    toggleMute: () => muteMutation.mutate({ matchId, isMuted: !isMuted }),
    unmatchPartner,
    blockPartner,
    leaveChat,
  };
}
