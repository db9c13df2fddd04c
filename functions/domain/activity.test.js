import { getActivityLabel } from './activity.js';

test.each([
  ['2027-01-31T00:00:00+09:00', 'today'],
  ['2027-01-30T23:59:59+09:00', 'thisWeek'],
  ['2027-01-25T00:00:00+09:00', 'thisWeek'],
  ['2027-01-24T23:59:59+09:00', 'thisMonth'],
  ['2027-01-02T00:00:00+09:00', 'thisMonth'],
  ['2027-01-01T23:59:59+09:00', 'earlier'],
])('labels activity at %s as %s on 31 January in Japan', (lastActiveAt, expectedLabel) => {
  const now = new Date('2027-01-31T08:00:00+09:00');
  expect(getActivityLabel(new Date(lastActiveAt), now)).toBe(expectedLabel);
});
