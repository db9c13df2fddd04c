import { normalizeSearchText } from './text.js';

const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[!-/:-@[-`{-~‘’“”、。・「」『』]/g;
const LATIN_WORDS = /[a-z0-9]+/g;
const LATIN_TERM = /^[a-z0-9]/;

const searchFieldsByCommunity = new WeakMap();

/** Splits at spaces, punctuation and the edges of Latin words, and folds width, case and kana. */
export function splitSearchTerms(text) {
  return text
    .normalize('NFKD')
    .replace(LATIN_DIACRITICS, '')
    .toLowerCase()
    .replace(PUNCTUATION, ' ')
    .replace(LATIN_WORDS, ' $& ')
    .split(/\s+/)
    .map(normalizeSearchText)
    .filter(Boolean);
}

/** A Latin term must start a word, or "art" would match "partner". Japanese has no word breaks. */
function includesSearchTerm(terms, searchTerm) {
  return LATIN_TERM.test(searchTerm)
    ? terms.some((term) => term.startsWith(searchTerm))
    : terms.some((term) => term.includes(searchTerm));
}

/** The terms of the name, the keywords and the description; cached, as each keystroke needs them. */
export function getSearchFields(community) {
  if (!searchFieldsByCommunity.has(community)) {
    const { name, keywords, description } = community;
    const fields = [[name.ja, name.en], keywords, [description.ja, description.en]];
    searchFieldsByCommunity.set(
      community,
      fields.map((texts) => texts.flatMap(splitSearchTerms)),
    );
  }
  return searchFieldsByCommunity.get(community);
}

/**
 * Keeps the communities that contain every term of `query`, in either language. Matches in the
 * name come first, then keywords, then descriptions; ties keep the order of `communities`.
 */
export function filterCommunities(communities, query) {
  const searchTerms = splitSearchTerms(query);
  return communities
    .map((community) => ({
      community,
      fieldIndexes: searchTerms.map((searchTerm) =>
        getSearchFields(community).findIndex((terms) => includesSearchTerm(terms, searchTerm)),
      ),
    }))
    .filter(({ fieldIndexes }) => !fieldIndexes.includes(-1))
    .sort(
      (first, second) => Math.max(0, ...first.fieldIndexes) - Math.max(0, ...second.fieldIndexes),
    )
    .map(({ community }) => community);
}
