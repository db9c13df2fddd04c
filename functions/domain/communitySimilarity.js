import { getSearchFields, splitSearchTerms } from './communitySearch.js';

const SAME_CATEGORY_SCORE = 0.5;
const MIN_NAME_SIMILARITY = 0.3;

export function countSharedTags(firstTags, secondTags) {
  return firstTags.filter((tag) => secondTags.includes(tag)).length;
}

function selectTopCommunities(scoredCommunities, maxCount) {
  return scoredCommunities
    .sort(
      (first, second) =>
        second.score - first.score || second.community.memberCount - first.community.memberCount,
    )
    .slice(0, maxCount)
    .map(({ community }) => community);
}

/** Ranks by shared tags, then by category, then by size. */
export function findRelatedCommunities(communities, source, maxCount) {
  const scoredCommunities = communities
    .filter((community) => community.id !== source.id)
    .map((community) => ({
      community,
      score:
        countSharedTags(community.tags, source.tags) +
        (community.category === source.category ? SAME_CATEGORY_SCORE : 0),
    }))
    .filter(({ score }) => score > 0);
  return selectTopCommunities(scoredCommunities, maxCount);
}

/** Latin words are compared by their stems and Japanese by character pairs. */
function listFragments(term) {
  if (/^[a-z0-9]/.test(term)) return term.length > 2 ? [term.replace(/(ing|ers|s)$/, '')] : [];
  const characters = [...term];
  const pairs = characters.slice(1).map((character, index) => characters[index] + character);
  // One kanji is often a whole word, as 猫 is in 猫派.
  return [...pairs, ...characters.filter((character) => /[\u4e00-\u9fff]/.test(character))];
}

/**
 * Finds existing communities that resemble a proposed `name`. Each fragment of the name counts in
 * inverse proportion to the number of communities that have it, so 好き and "lovers" count little.
 */
export function findSimilarCommunities(communities, name, maxCount) {
  const nameFragments = [...new Set(splitSearchTerms(name).flatMap(listFragments))];
  const fragmentSets = communities.map((community) => {
    const [nameTerms, keywordTerms] = getSearchFields(community);
    return new Set([...nameTerms, ...keywordTerms].flatMap(listFragments));
  });
  const weights = nameFragments.map(
    (fragment) => 1 / fragmentSets.filter((fragments) => fragments.has(fragment)).length,
  );
  const scoredCommunities = communities
    .map((community, communityIndex) => ({
      community,
      score: nameFragments.reduce(
        (sum, fragment, index) =>
          fragmentSets[communityIndex].has(fragment) ? sum + weights[index] : sum,
        0,
      ),
    }))
    .filter(({ score }) => score >= MIN_NAME_SIMILARITY * Math.sqrt(nameFragments.length || 1));
  return selectTopCommunities(scoredCommunities, maxCount);
}
