import { MAX_AGE, MIN_AGE } from '@hidamari/functions/domain/limits.js';

/** Returns the names of the filter groups that narrow the results. */
export function listActiveFilterGroups(filters) {
  const isActiveByGroup = {
    age: filters.minAge > MIN_AGE || filters.maxAge < MAX_AGE,
    prefectures: filters.prefectures.length > 0,
    children: filters.hasChildren !== null || filters.childrenCount !== null,
    community: filters.communityId !== null,
  };
  return Object.keys(isActiveByGroup).filter((group) => isActiveByGroup[group]);
}
