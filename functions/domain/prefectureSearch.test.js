import { PREFECTURES, PREFECTURE_IDS, REGIONS } from './prefectures.js';
import { filterPrefectures } from './prefectureSearch.js';

const filterPrefectureIds = (query) => filterPrefectures(query).map(({ id }) => id);

test('lists 47 distinct prefectures, grouped in the order of the regions', () => {
  expect(new Set(PREFECTURE_IDS).size).toBe(47);
  expect([...new Set(PREFECTURES.map(({ region }) => region))]).toEqual(
    REGIONS.map(({ id }) => id),
  );
});

test.each([
  ['東京', 'tokyo'],
  ['とうきょう', 'tokyo'],
  ['ﾄｳｷｮｳ', 'tokyo'],
  [' ＴＯＫＹＯ ', 'tokyo'],
  ['Tōkyō', 'tokyo'],
  ['toukyou', 'tokyo'],
  ['Tokyo-to', 'tokyo'],
  ['oosaka', 'osaka'],
  ['Ohita', 'oita'],
  ['hukusima', 'fukushima'],
  ['tiba', 'chiba'],
  ['Gumma', 'gunma'],
  ['hokkaidou', 'hokkaido'],
  ['かながわ', 'kanagawa'],
  ['Kanagawa Prefecture', 'kanagawa'],
])('finds only one prefecture for %s', (query, expectedId) => {
  expect(filterPrefectureIds(query)).toEqual([expectedId]);
});

test('finds every prefecture first by its own name and reading', () => {
  for (const { id, name, kana } of PREFECTURES) {
    for (const query of [name.ja, name.en, kana]) expect(filterPrefectureIds(query)[0]).toBe(id);
  }
});

test('ranks a prefix match above a substring match', () => {
  expect(filterPrefectureIds('京都')).toEqual(['kyoto', 'tokyo']);
});

test('returns every prefecture for a blank query and none for an unknown name', () => {
  expect(filterPrefectureIds('\u3000')).toEqual(PREFECTURE_IDS);
  expect(filterPrefectureIds('paris')).toEqual([]);
});
