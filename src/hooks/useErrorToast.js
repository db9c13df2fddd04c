import { useCallback } from 'react';
import { useToast } from '../context/ToastContext.js';
import { useErrorMessage } from './useErrorMessage.js';

export function useErrorToast() {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => showToast(getErrorMessage(error), 'error'),
    [showToast, getErrorMessage],
  );
}
