import { PREFECTURES } from './prefectures.js';
import { normalizeSearchText } from './text.js';

const ROMAJI_SUFFIX_BY_KANJI = { 都: 'to', 道: '', 府: 'fu', 県: 'ken' };

// Folds the other common romanizations into the Hepburn spelling, without long vowels, of the ids.
const ROMAJI_REPLACEMENTS = [
  [/[\u0300-\u036f'-]/g, ''],
  [/o[ouh]/g, 'o'],
  [/si/g, 'shi'],
  [/ti/g, 'chi'],
  [/(?<![sc])hu/g, 'fu'],
  [/mm|nnm/g, 'nm'],
  [/prefecture$/, ''],
];

function normalizeRomaji(text) {
  return ROMAJI_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFD'),
  );
}

function listSpellings({ id, name, kana }) {
  return [name.ja, kana, id + ROMAJI_SUFFIX_BY_KANJI[name.ja.at(-1)]];
}

/** Matches kanji, kana and romaji. Prefix matches come first: 京都 gives Kyoto, then Tokyo. */
export function filterPrefectures(query) {
  const queryKey = normalizeSearchText(query);
  const queryKeys = [queryKey, normalizeRomaji(queryKey).normalize('NFC')];
  const filterBySpelling = (isMatch) =>
    PREFECTURES.filter((prefecture) =>
      listSpellings(prefecture).some((spelling) => queryKeys.some((key) => isMatch(spelling, key))),
    );
  return [
    ...new Set([
      ...filterBySpelling((spelling, key) => spelling.startsWith(key)),
      ...filterBySpelling((spelling, key) => spelling.includes(key)),
    ]),
  ];
}
