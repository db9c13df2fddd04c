import * as v from 'valibot';

import { MAX_AGE, MAX_FILTER_PREFECTURE_COUNT, MIN_AGE } from '../limits.js';
import { PREFECTURE_IDS } from '../prefectures.js';
import { createListSchema, documentIdSchema } from './common.js';

/** The last value stands for that many children or more. */
export const CHILDREN_COUNT_FILTERS = [1, 2, 3];

const ageSchema = v.pipe(
  v.number('ageRangeInvalid'),
  v.integer('ageRangeInvalid'),
  v.minValue(MIN_AGE, 'ageRangeInvalid'),
  v.maxValue(MAX_AGE, 'ageRangeInvalid'),
);

export const searchFiltersSchema = v.pipe(
  v.object({
    minAge: v.nullish(ageSchema, MIN_AGE),
    maxAge: v.nullish(ageSchema, MAX_AGE),
    prefectures: v.nullish(
      createListSchema(
        v.picklist(PREFECTURE_IDS),
        MAX_FILTER_PREFECTURE_COUNT,
        'tooManyPrefectures',
      ),
      [],
    ),
    hasChildren: v.nullish(v.boolean(), null),
    childrenCount: v.nullish(v.picklist(CHILDREN_COUNT_FILTERS), null),
    communityId: v.nullish(documentIdSchema, null),
  }),
  v.forward(
    v.check(({ minAge, maxAge }) => minAge <= maxAge, 'ageRangeInvalid'),
    ['maxAge'],
  ),
);

/** An open member is here to meet a parent, so their search starts with "has children" on. */
export function createDefaultSearchFilters(eligibility) {
  return v.parse(searchFiltersSchema, { hasChildren: eligibility === 'open' ? true : null });
}
