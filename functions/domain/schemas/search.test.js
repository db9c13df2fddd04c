import { listIssueCodes } from '../../../test/support/listIssueCodes.js';
import { PREFECTURE_IDS } from '../prefectures.js';
import { createDefaultSearchFilters, searchFiltersSchema } from './search.js';

test.each([
  ['open', true],
  ['parent', null],
])('starts a member of eligibility %s with hasChildren %j', (eligibility, hasChildren) => {
  expect(createDefaultSearchFilters(eligibility)).toEqual({
    minAge: 18,
    maxAge: 99,
    prefectures: [],
    hasChildren,
    childrenCount: null,
    communityId: null,
  });
});

test.each([
  [{ minAge: 17 }, 'ageRangeInvalid'],
  [{ minAge: 41, maxAge: 40 }, 'ageRangeInvalid'],
  [{ prefectures: PREFECTURE_IDS.slice(0, 11) }, 'tooManyPrefectures'],
])('refuses %j with %s', (filters, expectedCode) => {
  expect(listIssueCodes(searchFiltersSchema, filters)).toEqual([expectedCode]);
});
