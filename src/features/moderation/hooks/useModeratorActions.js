import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, isTransientError } from '../../../api/errorCodes.js';
import { callOperation } from '../../../api/operations.js';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';
import { queryKeys } from '../../../storage/queryKeys.js';

// Another moderator decided the item, or its member withdrew it.
const OBSOLETE_ITEM_ERROR_CODES = ['alreadyDecided', 'notFound'];

/**
 * Runs actions from `createAction`: asks for the confirmation or reason, calls the server and
 * reports the outcome. Once nothing is left to decide, by this moderator's doing or another's,
 * `staleQueryKey` is refetched and `onResolved(action)` is called.
 */
export function useModeratorActions({ staleQueryKey = queryKeys.moderation, onResolved } = {}) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [reasonPrompt, setReasonPrompt] = useState({ action: null, isOpen: false });
  const [resolvedCount, setResolvedCount] = useState(0);
  // A request whose response was lost can be what decided the item.
  const hasUnconfirmedRequestRef = useRef(false);
  const closeReasonSheet = () => setReasonPrompt((prompt) => ({ ...prompt, isOpen: false }));
  const getText = ({ name, subjectName }, textName) =>
    t(`moderation.actions.${name}.${textName}`, { name: subjectName });

  function describeObsoleteItem(error) {
    return hasUnconfirmedRequestRef.current && getErrorCode(error) === 'alreadyDecided'
      ? t('moderation.alreadyRecorded')
      : getErrorMessage(error);
  }

  async function resolveAction(action, message, tone) {
    hasUnconfirmedRequestRef.current = false;
    await queryClient.invalidateQueries({ queryKey: staleQueryKey });
    closeReasonSheet();
    setResolvedCount((count) => count + 1);
    showToast(message, tone);
    onResolved?.(action);
  }

  const mutation = useMutation({
    mutationFn: ({ action, reason }) =>
      callOperation(apiClient, action.operation, { ...action.input, ...(reason && { reason }) }),
    onSuccess: (_, { action }) => resolveAction(action, getText(action, 'done'), 'success'),
    onError: async (error, { action }) => {
      if (OBSOLETE_ITEM_ERROR_CODES.includes(getErrorCode(error))) {
        await resolveAction(action, describeObsoleteItem(error), 'info');
      } else {
        if (isTransientError(error)) hasUnconfirmedRequestRef.current = true;
        showToast(getErrorMessage(error), 'error');
      }
    },
  });

  const confirmAction = (action) =>
    requestConfirmation({
      title: getText(action, 'title'),
      message: getText(action, 'message'),
      confirmLabel: getText(action, 'confirm'),
      isDestructive: action.isDestructive,
    });

  async function startAction(action) {
    if (mutation.isPending) return;
    if (action.reasonCodes) setReasonPrompt({ action, isOpen: true });
    else if (!action.needsConfirmation || (await confirmAction(action)))
      mutation.mutate({ action });
  }

  const pendingRequest = mutation.isPending ? mutation.variables : null;
  return {
    startAction,
    pendingActionName: pendingRequest?.action.name,
    reasonSheetProps: {
      ...reasonPrompt,
      resolvedCount,
      pendingReasonCode: pendingRequest?.reason?.code,
      onSubmit: (reason) => mutation.mutate({ action: reasonPrompt.action, reason }),
      onClose: closeReasonSheet,
    },
  };
}
