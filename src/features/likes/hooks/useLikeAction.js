import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/errorCodes.js';
import { callOperation } from '../../../api/operations.js';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useMember } from '../../../context/SessionContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useErrorToast } from '../../../hooks/useErrorToast.js';
import { playLightHaptic } from '../../../services/haptics.js';
import { updateCachedMember } from '../../../storage/memberCache.js';
import { useVerificationPrompt } from '../../verification/hooks/useVerificationPrompt.js';
import { recordLike, revertLike } from '../likeCache.js';

function useLikeErrorFeedback() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();
  return useCallback(
    (error) => {
      if (getErrorCode(error) !== 'likeLimitReached') return showErrorToast(error);
      return requestConfirmation({
        art: 'hourglass-not-done',
        title: t('likes.limitTitle'),
        message: t('errors.likeLimitReached'),
      });
    },
    [t, requestConfirmation, showErrorToast],
  );
}

/** Returns `sendLike(memberCard)`, which shows the like at once and reverts it on failure. */
export function useLikeAction(onMatch) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const isVerified = useMember().idStatus === 'approved';
  const showToast = useToast();
  const showLikeError = useLikeErrorFeedback();
  const showVerificationPrompt = useVerificationPrompt();

  return useCallback(
    async (member) => {
      if (!isVerified) {
        showVerificationPrompt();
        return;
      }
      playLightHaptic();
      updateCachedMember(queryClient, member.id, { likeState: 'sent' });
      try {
        const result = await callOperation(apiClient, 'createLike', { memberId: member.id });
        recordLike(queryClient, member.id, result);
        if (result.match) onMatch(result.match);
        else showToast(t('likes.sentToast', { count: result.remainingLikeCount }));
      } catch (error) {
        revertLike(queryClient, member, getErrorCode(error));
        showLikeError(error);
      }
    },
    [
      isVerified,
      showVerificationPrompt,
      queryClient,
      apiClient,
      onMatch,
      showToast,
      showLikeError,
      t,
    ],
  );
}
