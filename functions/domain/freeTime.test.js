import { findSharedFreeTimeSlots } from './freeTime.js';

test('returns the slots of both members in chronological order', () => {
  expect(
    findSharedFreeTimeSlots(
      ['sun-afternoon', 'wed-morning', 'mon-evening'],
      ['sun-afternoon', 'mon-evening', 'fri-evening'],
    ),
  ).toEqual(['mon-evening', 'sun-afternoon']);
});
