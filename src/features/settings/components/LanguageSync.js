import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as v from 'valibot';
import { updateOwnDocument } from '../../../api/ownDocuments.js';
import { useLanguage } from '../../../context/LanguageContext.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useStartup } from '../../../context/StartupContext.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useStoredState } from '../../../hooks/useStoredState.js';

/**
 * Saves the app's language to the settings document, which pushes follow. Renders nothing.
 * It compares with what this phone last saved: two phones that each followed the document would
 * overwrite each other without end. A failed write is repeated on reconnecting or at the next start.
 */
export function LanguageSync() {
  const apiClient = useApiClient();
  const { language } = useLanguage();
  const { isStartupComplete } = useStartup();
  const isOnline = useIsOnline();
  const [savedLanguage, setSavedLanguage] = useStoredState('savedLanguage', v.string(), null);
  const { mutate: saveLanguage } = useMutation({
    mutationFn: (newLanguage) =>
      updateOwnDocument(apiClient, 'settings', { language: newLanguage }),
    onSuccess: (_, newLanguage) => setSavedLanguage(newLanguage),
    scope: { id: 'language' },
  });

  useEffect(() => {
    if (isStartupComplete && isOnline && language !== savedLanguage) saveLanguage(language);
  }, [isStartupComplete, isOnline, language, savedLanguage, saveLanguage]);

  return null;
}
