import fc from 'fast-check';

import { computeAgeInJst, computeLatestBirthDate } from './age.js';

describe('computeAgeInJst', () => {
  test.each([
    ['2006-03-01', '2024-02-29T12:00:00+09:00', 17],
    ['2009-01-15', '2027-01-14T23:59:59+09:00', 17],
    ['2009-01-15', '2027-01-15T00:00:00+09:00', 18],
    ['2009-01-01', '2026-12-31T15:00:00Z', 18],
    ['2008-02-29', '2026-02-28T23:59:59+09:00', 17],
    ['2008-02-29', '2026-03-01T00:00:00+09:00', 18],
    ['2008-02-29', '2028-02-29T00:00:00+09:00', 20],
  ])('born %s, at %s, is %i', (birthDate, instant, expectedAge) => {
    expect(computeAgeInJst(birthDate, new Date(instant))).toBe(expectedAge);
  });
});

describe('computeLatestBirthDate', () => {
  test('admits exactly the birth dates of members who have reached the age', () => {
    const createDates = (min, max) =>
      fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true });
    fc.assert(
      fc.property(
        createDates('2007-12-01', '2008-03-31'),
        createDates('2025-12-01', '2028-03-31'),
        fc.integer({ min: 18, max: 20 }),
        (birthInstant, now, age) => {
          const birthDate = birthInstant.toISOString().slice(0, 10);
          expect(birthDate <= computeLatestBirthDate(age, now)).toBe(
            computeAgeInJst(birthDate, now) >= age,
          );
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});
