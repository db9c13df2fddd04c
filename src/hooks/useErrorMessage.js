import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, isTransientError } from '../api/errorCodes.js';

/** Returns the one function that turns an error into text for the member. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (isTransientError(error) && !onlineManager.isOnline()) return t('errors.offline');
      const validationKeys = (error.details?.issues ?? []).map(({ code }) => `validation.${code}`);
      return t([...validationKeys, `errors.${getErrorCode(error)}`, 'errors.unknown']);
    },
    [t],
  );
}
