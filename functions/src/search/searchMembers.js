import { computeLatestBirthDate } from '../../domain/age.js';
import { listActiveAds } from '../ads/listActiveAds.js';
import { buildCardsWithLikeState } from '../likes/likeState.js';
import { createSearchSegment } from '../members/memberSearchIndex.js';
import { filterVisibleMembers, listAdmittingVisibilities } from '../members/visibility.js';
import { readPage } from '../paging/readPage.js';

// Firestore allows 100 filters and sort orders in a query's disjunctive normal form. Two segments
// × 8 prefectures × 6 filters fit; with more prefectures the age range is applied after the query.
const MAX_PREFECTURE_COUNT_WITH_AGE_RANGE = 8;

function computeBirthDateRange({ minAge, maxAge }, now) {
  return {
    afterDate: computeLatestBirthDate(maxAge + 1, now),
    latestDate: computeLatestBirthDate(minAge, now),
  };
}

// Each combination of these filters has a composite index in firestore.indexes.json.
function createSearchQuery({ firestore, caller }, filters, { afterDate, latestDate }) {
  const { prefectures, hasChildren, childrenCount, communityId } = filters;
  const oppositeGender = caller.user.gender === 'female' ? 'male' : 'female';
  const segments = listAdmittingVisibilities(caller.user).map((visibility) =>
    createSearchSegment(oppositeGender, visibility),
  );

  let query = firestore.collection('memberSearchIndex').where('searchSegment', 'in', segments);
  if (prefectures.length <= MAX_PREFECTURE_COUNT_WITH_AGE_RANGE) {
    query = query.where('birthDate', '>', afterDate).where('birthDate', '<=', latestDate);
  }
  if (prefectures.length > 0) query = query.where('prefecture', 'in', prefectures);
  if (communityId) query = query.where('communityIds', 'array-contains', communityId);
  // A count of one or more implies a parent, so the two filters never need one index together.
  if (childrenCount !== null) return query.where('childrenCountFilter', '==', childrenCount);
  if (hasChildren !== null)
    return query.where('eligibility', '==', hasChildren ? 'parent' : 'open');
  return query;
}

async function readResultPage(context, filters, cursor) {
  if (filters.hasChildren === false && filters.childrenCount !== null) {
    return { items: [], nextCursor: null };
  }
  const birthDateRange = computeBirthDateRange(filters, context.now);
  const isInAgeRange = ({ birthDate }) =>
    birthDate > birthDateRange.afterDate && birthDate <= birthDateRange.latestDate;
  const { items: entries, nextCursor } = await readPage(context, {
    listName: 'search',
    query: createSearchQuery(context, filters, birthDateRange),
    // Firestore requires the field of a range filter among the sort keys.
    orderBy: [
      ['lastActiveAt', 'desc'],
      ['birthDate', 'desc'],
    ],
    cursor,
    selectItems: (snapshots) =>
      filterVisibleMembers(
        context,
        snapshots.map((snapshot) => snapshot.data()).filter(isInAgeRange),
      ),
  });
  return { items: await buildCardsWithLikeState(context, entries), nextCursor };
}

export async function searchMembers(context, { filters, cursor }) {
  const [page, ads] = await Promise.all([
    readResultPage(context, filters, cursor),
    listActiveAds(context),
  ]);
  return { ...page, ads };
}
