import { WEEKDAYS } from '@hidamari/functions/domain/enums.js';
import { FREE_TIME_SLOTS } from '@hidamari/functions/domain/freeTime.js';
import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../../locales/createI18n.js';
import { useFreeTimeLabel } from './useFreeTimeLabel.js';

const EVERY_EVENING = WEEKDAYS.map((day) => `${day}-evening`);

function formatFreeTime(language, slots) {
  const i18n = createI18n(language);
  const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
  return renderHook(useFreeTimeLabel, { wrapper }).result.current(slots);
}

test.each([
  ['', '', []],
  ['Sunday afternoon', '日曜の午後', ['sun-afternoon']],
  ['Monday morning and evening', '月曜の午前・夜', ['mon-evening', 'mon-morning']],
  ['Every evening', '夜は毎日', EVERY_EVENING],
  [
    'Weekday evenings, Sunday afternoon',
    '平日の夜、日曜の午後',
    ['sun-afternoon', ...EVERY_EVENING.slice(0, 5)],
  ],
  [
    'Tuesday all day, Weekend mornings',
    '火曜は終日、土日の午前',
    ['sat-morning', 'sun-morning', 'tue-morning', 'tue-afternoon', 'tue-evening'],
  ],
  ['Any time', 'いつでも', FREE_TIME_SLOTS],
])('summarizes slots as "%s" and "%s"', (expectedEnglish, expectedJapanese, slots) => {
  expect(formatFreeTime('en', slots)).toBe(expectedEnglish);
  expect(formatFreeTime('ja', slots)).toBe(expectedJapanese);
});
