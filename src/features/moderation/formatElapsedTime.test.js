import { createI18n } from '../../locales/createI18n.js';
import { formatElapsedTime } from './formatElapsedTime.js';

test.each([
  [-5, 'just now'],
  [59, 'just now'],
  [60, '1 minute ago'],
  [3 * 3600 - 1, '2 hours ago'],
  [86_400, '1 day ago'],
])('formats %i elapsed seconds as "%s"', (elapsedSeconds, expectedText) => {
  expect(formatElapsedTime(createI18n('en').t, 0, elapsedSeconds * 1000)).toBe(expectedText);
});
