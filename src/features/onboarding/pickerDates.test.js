import { TZDate } from '@date-fns/tz';
import { convertToBirthDate, convertToPickerDate, createPickerRange } from './pickerDates.js';

test.each([
  ['Asia/Tokyo', 0, 15],
  ['America/Los_Angeles', 0, 15],
  ['America/Los_Angeles', 23, 45],
])('keeps the picked calendar date in %s at %i:%i', (timeZone, hour, minute) => {
  const pickerDate = new TZDate(1990, 3, 1, hour, minute, timeZone);

  expect(convertToBirthDate(pickerDate)).toBe('1990-04-01');
});

test('reopens the picker on the stored calendar date', () => {
  expect(convertToBirthDate(convertToPickerDate('2000-02-29'))).toBe('2000-02-29');
});

test('offers every date from the birth of the oldest allowed member until today', () => {
  const now = new Date(2027, 0, 10);

  expect(createPickerRange(now)).toEqual({ minimumDate: new Date(1927, 0, 1), maximumDate: now });
});
