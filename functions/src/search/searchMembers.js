import { computeLatestBirthDate } from '../../domain/age.js';
import { listActiveAds } from '../ads/listActiveAds.js';
import { buildCardsWithLikeState } from '../likes/likeState.js';
import { createSearchSegment } from '../members/memberSearchIndex.js';
import { filterVisibleMembers, listAdmittingVisibilities } from '../members/visibility.js';
import { readPage } from '../paging/readPage.js';

// Each combination of these filters has a composite index in firestore.indexes.json.
function createSearchQuery({ firestore, caller, now }, filters) {
  const { minAge, maxAge, prefectures, hasChildren, childrenCount, communityId } = filters;
  const oppositeGender = caller.user.gender === 'female' ? 'male' : 'female';
  const segments = listAdmittingVisibilities(caller.user).map((visibility) =>
    createSearchSegment(oppositeGender, visibility),
  );

  let query = firestore
    .collection('memberSearchIndex')
    .where('searchSegment', 'in', segments)
    .where('birthDate', '<=', computeLatestBirthDate(minAge, now))
    .where('birthDate', '>', computeLatestBirthDate(maxAge + 1, now));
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
  const { items: entries, nextCursor } = await readPage(context, {
    listName: 'search',
    query: createSearchQuery(context, filters),
    // Firestore requires the field of a range filter among the sort keys.
    orderBy: [
      ['lastActiveAt', 'desc'],
      ['birthDate', 'desc'],
    ],
    cursor,
    selectItems: (snapshots) =>
      filterVisibleMembers(
        context,
        snapshots.map((snapshot) => snapshot.data()),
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
