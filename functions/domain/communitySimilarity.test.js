import catalog from '../data/communities.json' with { type: 'json' };
import { findRelatedCommunities, findSimilarCommunities } from './communitySimilarity.js';

const communities = catalog.map((entry) => ({ ...entry, memberCount: 0 }));

describe('findSimilarCommunities', () => {
  test.each([
    ['ソロキャンプ', 'family-camping'],
    ['Camping lovers', 'family-camping'],
    ['ｼﾝﾏﾏの会', 'single-mothers'],
    ['Board game night', 'games'],
  ])('ranks the closest community first for %s', (name, expectedId) => {
    expect(findSimilarCommunities(communities, name, 3)[0].id).toBe(expectedId);
  });

  test.each(['', '将棋が好き', 'Chess club'])('finds nothing for %j', (name) => {
    expect(findSimilarCommunities(communities, name, 3)).toEqual([]);
  });
});

describe('findRelatedCommunities', () => {
  test('ranks by shared tags, then category, then member count, and omits the unrelated', () => {
    const source = { id: 'source', category: 'hobby', tags: ['food', 'home'], memberCount: 9 };
    const candidates = [
      source,
      { id: 'unrelated', category: 'values', tags: [], memberCount: 99 },
      { id: 'smallSameCategory', category: 'hobby', tags: [], memberCount: 1 },
      { id: 'largeSameCategory', category: 'hobby', tags: [], memberCount: 5 },
      { id: 'oneTag', category: 'values', tags: ['food'], memberCount: 0 },
      { id: 'twoTags', category: 'values', tags: ['food', 'home'], memberCount: 0 },
    ];

    expect(findRelatedCommunities(candidates, source, 9).map(({ id }) => id)).toEqual([
      'twoTags',
      'oneTag',
      'largeSameCategory',
      'smallSameCategory',
    ]);
  });
});
