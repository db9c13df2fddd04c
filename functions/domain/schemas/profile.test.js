import * as v from 'valibot';

import { listIssueCodes } from '../../../test/support/listIssueCodes.js';
import { createBlankProfile } from '../profile.js';
import { getProfileSchema } from './profile.js';

const parentSchema = getProfileSchema('parent');

test.each([
  ['１６０', 160],
  [' 160 ', 160],
  [160, 160],
  ['', null],
  [null, null],
])('reads the height %j as %j', (heightCm, expectedHeightCm) => {
  expect(v.parse(parentSchema, { heightCm }).heightCm).toBe(expectedHeightCm);
});

test('keeps a 1,000-character introduction with emoji and line breaks as typed', () => {
  const intro = '😀あい\n'.repeat(200);
  expect(v.parse(parentSchema, { intro }).intro).toBe(intro);
});

test.each([
  [{ heightCm: '129' }, 'heightInvalid'],
  [{ heightCm: '221' }, 'heightInvalid'],
  [{ heightCm: '1.6e2' }, 'heightInvalid'],
  [{ heightCm: 160.5 }, 'heightInvalid'],
  [{ intro: 'a'.repeat(1001) }, 'introTooLong'],
  [{ occupation: 'a'.repeat(51) }, 'occupationTooLong'],
  [{ partnerHopes: 'a'.repeat(501) }, 'parentTextTooLong'],
  [{ childrenCount: 0 }, 'childrenCountInvalid'],
  [{ childrenCount: 11 }, 'childrenCountInvalid'],
  [{ childrenCount: 1, childrenAges: ['61'] }, 'childAgeInvalid'],
])('refuses case %# with a code that names the field', (fields, expectedCode) => {
  expect(listIssueCodes(parentSchema, fields)).toEqual([expectedCode]);
});

test('turns cleared fields into a blank profile', () => {
  const clearedFields = { intro: ' \n', occupation: '\u3000', childrenCount: '', partnerHopes: '' };
  expect(v.parse(parentSchema, clearedFields)).toEqual(createBlankProfile('parent'));
});

test.each([
  [3, [0, 8, null]],
  [1, [0]],
  [null, []],
])('keeps one age per child when childrenCount is %j', (childrenCount, expectedAges) => {
  const profile = v.parse(parentSchema, { childrenCount, childrenAges: ['0', '８'] });
  expect(profile.childrenAges).toEqual(expectedAges);
});

test("drops an open member's answers about own children", () => {
  const fields = { childrenCount: 2, childrenAges: [4], childSupport: 'pays', partnerHopes: 'Hi' };
  expect(v.parse(getProfileSchema('open'), fields)).toEqual({
    ...createBlankProfile('open'),
    partnerHopes: 'Hi',
  });
});

test('sorts free time slots and removes duplicates', () => {
  const freeTimeSlots = ['sun-evening', 'mon-morning', 'sun-evening'];
  expect(v.parse(parentSchema, { freeTimeSlots }).freeTimeSlots).toEqual([
    'mon-morning',
    'sun-evening',
  ]);
});
