import communityCatalog from '@hidamari/functions/data/communities.json' with { type: 'json' };
import { isIntendedForMember } from '@hidamari/functions/domain/communityRecommendations.js';
import { MARRIAGE_INTENTS } from '@hidamari/functions/domain/enums.js';
import { CLOSINGS, INTERESTS, OPENINGS } from './introductions.js';
import {
  CHILD_PERSONALITIES,
  MARRIAGE_LESSONS,
  NICKNAMES,
  OCCUPATIONS,
  PARTNER_HOPES,
  PREFECTURE_POOL,
} from './profileTexts.js';

const FEATURED_VARIANT_COUNT = 8;
const PHOTO_COUNTS = [3, 1, 2, 1, 1, 4, 1, 2, 1, 1, 2, 1];
const POPULAR_COMMUNITY_IDS = ['child-dates-ok', 'taking-it-slowly', 'picnics', 'family-camping'];
const FREE_TIME_SLOTS = [
  ...['tue-evening', 'wed-afternoon', 'thu-morning', 'fri-evening'],
  ...['sat-morning', 'sat-afternoon', 'sun-morning', 'sun-afternoon'],
];

const selectCyclically = (values, index) => values[index % values.length];

/** A Park–Miller generator, so that every run seeds the same members. */
function createRandom(seed) {
  let state = seed;
  return function getInteger(min, max) {
    state = (state * 48271) % 2147483647;
    return min + (state % (max - min + 1));
  };
}

export function createBirthDate(age, dayOffset = 100) {
  const date = new Date();
  date.setUTCFullYear(
    date.getUTCFullYear() - age,
    date.getUTCMonth(),
    date.getUTCDate() - dayOffset,
  );
  return date.toISOString().slice(0, 10);
}

function selectSituation(gender, index) {
  if (index % (gender === 'male' ? 5 : 7) === 4) return 'open';
  return index % (gender === 'male' ? 3 : 13) === 2 ? 'livesApart' : 'livesWithChildren';
}

function createFamilySection({ index, age, language, situation }, getInteger) {
  const childrenCount = selectCyclically([1, 2, 1, 2, 1, 3, 2], index);
  const oldestChildAge = Math.min(age - 23, getInteger(6, 16));
  const selectText = (texts) =>
    getInteger(0, 4) ? selectCyclically(texts, index)[language] : null;
  const supportStatus = situation === 'livesApart' ? 'pays' : 'receives';
  return {
    childrenCount,
    childrenAges: Array.from({ length: childrenCount }, (_, order) => oldestChildAge - order * 2),
    livesWithChildren: situation === 'livesWithChildren',
    childPersonality: selectText(CHILD_PERSONALITIES),
    pastMarriageLessons: selectText(MARRIAGE_LESSONS),
    childSupport: selectCyclically(
      [supportStatus, null, 'none', supportStatus, 'undisclosed'],
      index,
    ),
  };
}

function selectCommunityIds({ gender, eligibility, situation }, interest, getInteger) {
  const contradictingTag = situation === 'livesApart' ? 'livesWithChildren' : 'livesApart';
  const candidates = communityCatalog.filter(
    (community) =>
      isIntendedForMember(community, { gender, eligibility }) &&
      !community.tags.includes(contradictingTag),
  );
  const randomIds = Array.from(
    { length: getInteger(2, 4) },
    () => candidates[getInteger(0, candidates.length - 1)].id,
  );
  const popularIds = POPULAR_COMMUNITY_IDS.filter((_, rank) => getInteger(0, rank + 1) === 0);
  return [...new Set([interest.communityId, ...popularIds, ...randomIds])];
}

function createSeedMember(gender, nickname, index) {
  const getInteger = createRandom(7919 * (index + 1) + (gender === 'male' ? 104729 : 0));
  const language = /^[A-Z]/.test(nickname) ? 'en' : 'ja';
  const age = getInteger(29, 46) + (gender === 'male' ? 3 : 0);
  const situation = selectSituation(gender, index);
  const eligibility = situation === 'open' ? 'open' : 'parent';
  const traits = { eligibility, gender, index, age, language, situation };
  const textIndex = index + (gender === 'male' ? 6 : 0);
  const interest = selectCyclically(INTERESTS, textIndex);
  const introParts = [
    selectCyclically(OPENINGS[language][situation], textIndex + Math.floor(index / 5)),
    interest[language],
    selectCyclically(CLOSINGS[language], index + Math.floor(index / 4) * 2 + Math.floor(index / 8)),
  ];

  return {
    email: `${gender}${index + 1}@example.com`,
    gender,
    nickname,
    language,
    birthDate: createBirthDate(age, getInteger(2, 360)),
    prefecture: selectCyclically(PREFECTURE_POOL, textIndex),
    eligibility,
    variantIndex: FEATURED_VARIANT_COUNT + index,
    photoCount: selectCyclically(PHOTO_COUNTS, index),
    communityIds: selectCommunityIds(traits, interest, getInteger),
    profile: {
      intro: introParts.join(language === 'ja' ? '\n' : ' '),
      heightCm: gender === 'male' ? getInteger(164, 184) : getInteger(150, 169),
      occupation: selectCyclically(OCCUPATIONS, textIndex)[language],
      marriageIntent: selectCyclically(MARRIAGE_INTENTS, getInteger(0, 5)),
      partnerHopes: selectCyclically(PARTNER_HOPES, situation === 'open' ? 1 : textIndex)[language],
      freeTimeSlots: FREE_TIME_SLOTS.filter(() => getInteger(0, 1)),
      ...(situation !== 'open' && createFamilySection(traits, getInteger)),
    },
  };
}

/** Returns the member factory's options for each generated member of `gender`. */
export function createSeedMembers(gender) {
  return NICKNAMES[gender].map((nickname, index) => createSeedMember(gender, nickname, index));
}
