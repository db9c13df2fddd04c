import { MAX_PINNED_COMMUNITY_COUNT } from '@hidamari/functions/domain/limits.js';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../../api/errorCodes.js';
import { callOperation } from '../../../api/operations.js';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useMember } from '../../../context/SessionContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';
import { playLightHaptic } from '../../../services/haptics.js';
import { queryKeys } from '../../../storage/queryKeys.js';
import { applyPendingChanges, storeMembershipResult } from '../membershipChanges.js';

const MUTATION_KEY = ['communityMembership'];
// One request at a time: each is a transaction on the member's own user document.
const MUTATION_SCOPE = { id: 'communityMembership' };
const FAILURE_KEY_BY_OPERATION = {
  joinCommunity: 'communities.joinFailed',
  leaveCommunity: 'communities.leaveFailed',
  setPinnedCommunities: 'communities.pinFailed',
};

function useMembershipMutation() {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const memberId = useMember().id;
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationKey: MUTATION_KEY,
    scope: MUTATION_SCOPE,
    mutationFn: ({ operation, input }) => callOperation(apiClient, operation, input),
    onSuccess: (result, { input }) =>
      storeMembershipResult(queryClient, { memberId, communityId: input.communityId, result }),
    onError: (error, { operation, name }) => {
      const reason = isTransientError(error) ? t('communities.retryHint') : getErrorMessage(error);
      showToast(t(FAILURE_KEY_BY_OPERATION[operation], { name, reason }), 'error');
      // A request whose response was lost may still have changed the count.
      queryClient.invalidateQueries({ queryKey: queryKeys.communities });
    },
  });
}

/**
 * The member's joined and pinned communities. Requests in flight are applied on top of the stored
 * data instead of written into it, so a change shows at once and a failed one leaves no trace.
 */
export function useMemberships({ shouldConfirmLeave = true } = {}) {
  const { t, i18n } = useTranslation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { communityIds, pinnedCommunityIds } = useMember();
  const { mutate } = useMembershipMutation();
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  const { joinedIds, pinnedIds, memberCountsById } = useMemo(
    () => applyPendingChanges({ communityIds, pinnedCommunityIds }, pendingChanges),
    [communityIds, pinnedCommunityIds, pendingChanges],
  );

  const setIsJoined = useCallback(
    async (community, isJoined) => {
      const pendingCount = queryClient.isMutating({
        mutationKey: MUTATION_KEY,
        predicate: ({ state }) => state.variables.input.communityId === community.id,
      });
      // The second tap of a double tap would otherwise undo the first.
      if (pendingCount > 0) return;

      const name = community.name[i18n.language];
      if (!isJoined && shouldConfirmLeave) {
        const isConfirmed = await requestConfirmation({
          art: community.cover.art,
          title: t('communities.leaveTitle', { name }),
          message: t('communities.leaveMessage'),
          confirmLabel: t('communities.leave'),
        });
        if (!isConfirmed) return;
      }
      if (isJoined) playLightHaptic();
      mutate({
        operation: isJoined ? 'joinCommunity' : 'leaveCommunity',
        input: { communityId: community.id },
        name,
        expectedMemberCount: Math.max(0, community.memberCount + (isJoined ? 1 : -1)),
      });
    },
    [queryClient, i18n, t, shouldConfirmLeave, requestConfirmation, mutate],
  );

  function togglePin(communityId) {
    const isPinned = pinnedIds.includes(communityId);
    if (!isPinned && pinnedIds.length >= MAX_PINNED_COMMUNITY_COUNT) {
      showToast(t('validation.communityPinLimit'), 'info');
      return;
    }
    const newIds = isPinned
      ? pinnedIds.filter((id) => id !== communityId)
      : [...pinnedIds, communityId];
    mutate(
      { operation: 'setPinnedCommunities', input: { communityIds: newIds } },
      { onSuccess: () => !isPinned && showToast(t('communities.pinned')) },
    );
  }

  const getMemberCount = ({ id, memberCount }) => memberCountsById[id] ?? memberCount;
  return { joinedIds, pinnedIds, getMemberCount, setIsJoined, togglePin };
}
