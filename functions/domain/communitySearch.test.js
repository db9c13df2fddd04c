import catalog from '../data/communities.json' with { type: 'json' };
import { filterCommunities } from './communitySearch.js';

const filterCommunityIds = (query) => filterCommunities(catalog, query).map(({ id }) => id);

test.each(['ｷｬﾝﾌﾟ', 'きゃんぷ', 'キャンプ', ' CAMPING ', 'ｃａｍｐｉｎｇ', 'キャンフ\u309a'])(
  'finds the camping community for %j',
  (query) => {
    expect(filterCommunityIds(query)).toEqual(['family-camping']);
  },
);

test('finds every community by its full name in either language', () => {
  for (const { id, name } of catalog) {
    expect(filterCommunityIds(name.ja)).toContain(id);
    expect(filterCommunityIds(name.en)).toContain(id);
  }
});

test('finds a kanji name by its kana reading', () => {
  expect(filterCommunityIds('おべんとう')).toEqual(['bento-makers']);
});

test('ignores Latin diacritics and keeps Japanese voicing marks', () => {
  expect(filterCommunityIds('cafe')).toEqual(filterCommunityIds('Café'));
  expect(filterCommunityIds('キャンブ')).toEqual([]);
});

test('requires every term, in any order', () => {
  expect(filterCommunityIds('デート\u3000子連れ')).toEqual(['child-dates-ok']);
});

test('matches a Latin term only at the start of a word', () => {
  expect(filterCommunityIds('art')).toEqual(['museums']);
});

test('ranks a name match above a keyword match', () => {
  expect(filterCommunityIds('cooking')).toEqual(['home-cooking', 'bento-makers']);
});

test.each(['', ' \u3000', '\u200b'])('returns every community in order for %j', (query) => {
  expect(filterCommunities(catalog, query)).toEqual(catalog);
});

test.each(['zzzz', '.*zz(', '🦖'])('returns nothing for %j', (query) => {
  expect(filterCommunityIds(query)).toEqual([]);
});
