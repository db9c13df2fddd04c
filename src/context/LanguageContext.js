import { LANGUAGES } from '@hidamari/functions/domain/enums.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../locales/createI18n.js';

const STORAGE_KEY = 'hidamari:language';

const LanguageContext = createContext(null);

function selectPhoneLanguage(locales) {
  return locales.find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';
}

export function LanguageProvider({ children }) {
  const phoneLanguage = selectPhoneLanguage(useLocales());
  const [languagePreference, setLanguagePreference] = useState(null);
  const language = LANGUAGES.includes(languagePreference) ? languagePreference : phoneLanguage;
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then((storedLanguage) =>
      setLanguagePreference(LANGUAGES.includes(storedLanguage) ? storedLanguage : 'system'),
    );
  }, []);

  const value = useMemo(
    () => ({
      language,
      languagePreference,
      changeLanguagePreference: (preference) => {
        setLanguagePreference(preference);
        return AsyncStorage.setItem(STORAGE_KEY, preference);
      },
    }),
    [language, languagePreference],
  );

  if (!languagePreference) return null;
  return (
    <LanguageContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

/** `language` is 'ja' or 'en'; `languagePreference` can also be 'system'. */
export function useLanguage() {
  return useContext(LanguageContext);
}
