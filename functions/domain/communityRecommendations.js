import { getSearchFields, splitSearchTerms } from './communitySearch.js';
import { countSharedTags } from './communitySimilarity.js';

const MENTION_SCORE = 4;
const PROFILE_TAG_SCORE = 2;
const AUDIENCE_SCORE = 1.5;
const JOINED_TAG_SCORE = 1;
const MAX_JOINED_SCORE = 2.5;
const MAX_POPULARITY_SCORE = 3;
const REPEATED_CATEGORY_PENALTY = 0.4;
const LARGE_FAMILY_CHILDREN_COUNT = 3;

function listProfileTags(user, profile) {
  const isParent = user.eligibility === 'parent';
  const hasFreeTime = (pattern) => profile.freeTimeSlots.some((slot) => pattern.test(slot));
  const appliesByTag = {
    mother: isParent && user.gender === 'female',
    father: isParent && user.gender === 'male',
    stepfamily: !isParent,
    livesWithChildren: profile.livesWithChildren === true,
    livesApart: profile.livesWithChildren === false,
    largeFamily: profile.childrenCount >= LARGE_FAMILY_CHILDREN_COUNT,
    childSupport: ['pays', 'receives'].includes(profile.childSupport),
    marriageMinded: ['soon', 'someday'].includes(profile.marriageIntent),
    partnership: profile.marriageIntent === 'partnership',
    slowPace: profile.marriageIntent === 'undecided',
    freeMornings: hasFreeTime(/morning/),
    freeEvenings: hasFreeTime(/evening/),
    freeWeekdays: hasFreeTime(/^(mon|tue|wed|thu|fri)-afternoon/),
    freeWeekends: hasFreeTime(/^(sat|sun)/),
  };
  return Object.keys(appliesByTag).filter((tag) => appliesByTag[tag]);
}

/** Whether a member with `user`'s eligibility and gender is among those `community` is meant for. */
export function isIntendedForMember(community, user) {
  const otherParentTag = user.gender === 'female' ? 'father' : 'mother';
  return (
    ['all', user.eligibility].includes(community.audience) &&
    !community.tags.includes(otherParentTag)
  );
}

function contradictsProfile({ audience, tags }, { livesWithChildren }) {
  if (audience !== 'parent' || livesWithChildren === null) return false;
  return tags.includes(livesWithChildren ? 'livesApart' : 'livesWithChildren');
}

// Short terms are left out: they occur by chance inside unrelated words.
function isMentioned(community, profileTerms) {
  if (community.category === 'values') return false;
  const [, keywordTerms] = getSearchFields(community);
  const englishName = splitSearchTerms(community.name.en).join(' ');
  const profileText = ` ${profileTerms.join(' ')} `;
  return [englishName, ...keywordTerms].some((term) =>
    /^[a-z0-9]/.test(term)
      ? term.length >= 4 && profileText.includes(` ${term}`)
      : (term.length >= 4 || /[\u4e00-\u9fff]./.test(term)) && profileText.includes(term),
  );
}

/** Takes the best candidate each time, with a penalty per earlier pick from its category. */
function interleaveCategories(candidates) {
  const remainingCandidates = [...candidates];
  const pickCountByCategory = {};
  const computeAdjustedScore = ({ community, score }) =>
    score - REPEATED_CATEGORY_PENALTY * (pickCountByCategory[community.category] ?? 0);
  return candidates.map(() => {
    const scores = remainingCandidates.map(computeAdjustedScore);
    const [{ community }] = remainingCandidates.splice(scores.indexOf(Math.max(...scores)), 1);
    pickCountByCategory[community.category] = (pickCountByCategory[community.category] ?? 0) + 1;
    return community;
  });
}

/** Ranks the communities that the member has not joined, by profile, joined ones and popularity. */
export function recommendCommunities({ communities, user, profile }) {
  const profileTags = listProfileTags(user, profile);
  const profileTerms = splitSearchTerms(`${profile.intro} ${profile.partnerHopes ?? ''}`);
  const joinedTags = communities
    .filter(({ id }) => user.communityIds.includes(id))
    .flatMap(({ tags }) => tags);
  const maxMemberCount = Math.max(1, ...communities.map(({ memberCount }) => memberCount));

  const computeScore = (community) =>
    (isMentioned(community, profileTerms) ? MENTION_SCORE : 0) +
    PROFILE_TAG_SCORE * Math.sqrt(countSharedTags(community.tags, profileTags)) +
    (community.audience === user.eligibility ? AUDIENCE_SCORE : 0) +
    Math.min(MAX_JOINED_SCORE, JOINED_TAG_SCORE * countSharedTags(joinedTags, community.tags)) +
    (MAX_POPULARITY_SCORE * Math.log1p(community.memberCount)) / Math.log1p(maxMemberCount);

  const candidates = communities.filter(
    (community) =>
      !user.communityIds.includes(community.id) &&
      isIntendedForMember(community, user) &&
      !contradictsProfile(community, profile),
  );
  return interleaveCategories(
    candidates.map((community) => ({ community, score: computeScore(community) })),
  );
}
