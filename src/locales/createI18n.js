import * as limits from '@hidamari/functions/domain/limits.js';
import { createInstance } from 'i18next';
import * as en from './en/index.js';
import { formatNumber } from './formatNumber.js';
import * as ja from './ja/index.js';

// Every text can name a limit, as in "{{MAX_PHOTO_COUNT}}", so no number is written twice.
const formattedLimits = Object.fromEntries(
  Object.entries(limits).map(([name, value]) => [name, formatNumber(value)]),
);

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: { ...en } }, ja: { translation: { ...ja } } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt members' input.
    interpolation: { escapeValue: false, defaultVariables: formattedLimits },
  });
  return i18n;
}
