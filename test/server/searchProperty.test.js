import fc from 'fast-check';
import { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { computeAgeInJst } from '../../functions/domain/age.js';
import { createPairId } from '../../functions/domain/pairId.js';
import { PREFECTURE_IDS } from '../../functions/domain/prefectures.js';
import { setUpTestServer, TEST_START_TIME } from '../support/server/createTestServer.js';

const SEED = 20270115;
const PREFECTURES = ['tokyo', 'osaka', 'hokkaido'];
const EMPTY_PREFECTURES = PREFECTURE_IDS.filter((id) => !PREFECTURES.includes(id)).slice(0, 7);
const COMMUNITY_IDS = ['camping', 'cooking'];
const server = setUpTestServer();

const createMostly = (commonValue, ...rareValues) =>
  fc.oneof(
    { weight: 6, arbitrary: fc.constant(commonValue) },
    { weight: 1, arbitrary: fc.constantFrom(...rareValues) },
  );

// Few distinct birth dates and activity times, to force ties and ages that change today.
const candidateArbitrary = fc.record({
  gender: fc.constantFrom('female', 'male'),
  birthDate: fc
    .tuple(fc.constantFrom(1980, 1988, 1992, 2004), fc.constantFrom('01-15', '01-16', '02-29'))
    .map((parts) => parts.join('-')),
  prefecture: fc.constantFrom(...PREFECTURES),
  childrenCount: fc.constantFrom(null, 0, 1, 2, 3, 5),
  communityIds: fc.subarray(COMMUNITY_IDS),
  inactiveHourCount: fc.integer({ min: 1, max: 12 }),
  visibility: createMostly('all', 'verified', 'private'),
  status: createMostly('active', 'suspended', 'removed'),
  onboardingStep: createMostly('done', 'communities'),
  blockDirection: createMostly(null, 'byViewer', 'byCandidate'),
});

const filtersArbitrary = fc.record({
  minAge: fc.constantFrom(18, 18, 23, 34, 35),
  maxAge: fc.constantFrom(35, 38, 39, 99, 99),
  prefectures: fc
    .tuple(fc.subarray(PREFECTURES), fc.constantFrom([], [], EMPTY_PREFECTURES))
    .map((lists) => lists.flat()),
  hasChildren: fc.constantFrom(null, null, true, false),
  childrenCount: fc.constantFrom(null, null, null, 1, 2, 3),
  communityId: fc.constantFrom(null, null, ...COMMUNITY_IDS),
});

async function createCandidate(viewers, candidate) {
  const { childrenCount, inactiveHourCount, blockDirection, ...userFields } = candidate;
  const { uid } = await server.createTestMember({
    ...userFields,
    eligibility: childrenCount === 0 ? 'open' : 'parent',
    lastActiveAt: new Date(TEST_START_TIME - inactiveHourCount * 3_600_000),
    profile: { childrenCount },
    photoReviews: [],
  });
  for (const viewer of blockDirection ? viewers : []) {
    const [blockerId, blockedId] =
      blockDirection === 'byViewer' ? [viewer.uid, uid] : [uid, viewer.uid];
    await server.firestore
      .doc(`blocks/${blockerId}_${blockedId}`)
      .set({ blockerId, blockedId, pairId: createPairId(blockerId, blockedId) });
  }
  return { ...candidate, uid };
}

function isVisible(viewer, candidate) {
  return (
    candidate.gender !== viewer.gender &&
    candidate.status === 'active' &&
    candidate.onboardingStep === 'done' &&
    candidate.blockDirection === null &&
    (candidate.visibility === 'all' ||
      (candidate.visibility === 'verified' && viewer.idStatus === 'approved'))
  );
}

function matchesFilters(filters, { birthDate, prefecture, childrenCount, communityIds }) {
  const age = computeAgeInJst(birthDate, TEST_START_TIME);
  return (
    age >= filters.minAge &&
    age <= filters.maxAge &&
    (filters.prefectures.length === 0 || filters.prefectures.includes(prefecture)) &&
    (filters.hasChildren === null || filters.hasChildren === (childrenCount !== 0)) &&
    (filters.childrenCount === null || filters.childrenCount === Math.min(childrenCount, 3)) &&
    (filters.communityId === null || communityIds.includes(filters.communityId))
  );
}

test('search equals an in-memory filter over random filters and all pages', async () => {
  const viewers = await pMap(
    [
      { gender: 'female', idStatus: 'approved' },
      { gender: 'male', idStatus: 'none' },
    ],
    async (fields) => ({
      ...fields,
      ...(await server.createTestMember({ ...fields, visibility: 'private' })),
    }),
  );
  const candidates = await pMap(
    fc.sample(candidateArbitrary, { seed: SEED, numRuns: 300, unbiased: true }),
    (candidate) => createCandidate(viewers, candidate),
    { concurrency: 10 },
  );
  const candidatesById = new Map(candidates.map((candidate) => [candidate.uid, candidate]));
  let largestResultCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...viewers), filtersArbitrary, async (viewer, filters) => {
      const cards = await server.listAllItems(viewer, 'searchMembers', { filters });

      const expectedIds = candidates
        .filter((candidate) => isVisible(viewer, candidate) && matchesFilters(filters, candidate))
        .map(({ uid }) => uid);
      expect(cards.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
      const hourCounts = cards.map(({ id }) => candidatesById.get(id).inactiveHourCount);
      expect(hourCounts).toEqual(hourCounts.toSorted((first, second) => first - second));
      largestResultCount = Math.max(largestResultCount, cards.length);
    }),
    { seed: SEED, numRuns: 150, unbiased: true },
  );

  expect(largestResultCount).toBeGreaterThan(40);
});

// The emulator does not enforce this limit.
test.each([8, 9, 10])(
  "a search with every filter and %i prefectures is within Firestore's 100 query components",
  async (prefectureCount) => {
    const viewer = await server.createTestMember();
    const whereSpy = jest.spyOn(Query.prototype, 'where');
    const prefectures = PREFECTURE_IDS.slice(0, prefectureCount);

    await server.callOperation(viewer, 'searchMembers', {
      filters: { minAge: 30, maxAge: 40, prefectures, hasChildren: true, communityId: 'camping' },
    });

    // 'active' belongs to the query for ad slots.
    const filters = whereSpy.mock.calls.filter(([fieldName]) => fieldName !== 'active');
    whereSpy.mockRestore();
    const disjunctionCount = filters
      .filter(([, operator]) => operator === 'in')
      .reduce((count, [, , values]) => count * values.length, 1);
    const sortOrderCount = 3;
    expect(disjunctionCount * filters.length + sortOrderCount).toBeLessThanOrEqual(100);
  },
);
