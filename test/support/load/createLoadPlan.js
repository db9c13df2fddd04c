import fc from 'fast-check';

const SEED = 20270115;
const MEMBER_COUNT = 50;
// Leaves more men than a woman can like in one day.
const WOMAN_COUNT = 14;
const PARTNERS_PER_MAN = 2;
const STEPS_PER_MEMBER = 6;

export const COMMUNITY_IDS = ['camping', 'cooking', 'reading'];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...Array(5).fill('sendMessage'),
    'markMessagesRead',
    'joinCommunity',
    'joinCommunity',
    'leaveCommunity',
    'replacePhoto',
    'editProfile',
  ),
  partnerChoice: fc.nat(),
  communityId: fc.constantFrom(...COMMUNITY_IDS),
  repetition: fc.constantFrom('none', 'none', 'afterResponse', 'simultaneous'),
  triggerTiming: fc.constantFrom('prompt', 'prompt', 'duplicated', 'late'),
});

function listPairIndexes() {
  return Array.from({ length: (MEMBER_COUNT - WOMAN_COUNT) * PARTNERS_PER_MAN }, (_, index) => [
    index % WOMAN_COUNT,
    WOMAN_COUNT + Math.floor(index / PARTNERS_PER_MAN),
  ]);
}

function addScriptedSteps(memberIndex, randomSteps) {
  const steps = [...randomSteps];
  if (memberIndex % 5 === 1) steps[3] = { ...steps[3], action: 'blockMember' };
  if (memberIndex % 8 === 3) steps[5] = { ...steps[5], action: 'eraseMemberData' };
  if (memberIndex === 0) steps[1] = { ...steps[1], action: 'likeEveryMan', repetition: 'none' };
  return steps;
}

/** Returns the same `{ gender, partnerIndexes, likeSteps, steps }` for each member on every run. */
export function createLoadPlan() {
  const pairs = listPairIndexes();
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: STEPS_PER_MEMBER,
    maxLength: STEPS_PER_MEMBER,
  });
  const samples = fc.sample(stepsArbitrary, { seed: SEED, numRuns: MEMBER_COUNT, unbiased: true });

  return samples.map((randomSteps, memberIndex) => {
    const partnerIndexes = pairs
      .filter((indexes) => indexes.includes(memberIndex))
      .map((indexes) => indexes.find((index) => index !== memberIndex));
    const likeSteps = partnerIndexes.map((_, partnerChoice) => ({
      action: 'createLike',
      partnerChoice,
      repetition: randomSteps[partnerChoice].repetition,
    }));
    return {
      gender: memberIndex < WOMAN_COUNT ? 'female' : 'male',
      partnerIndexes,
      likeSteps,
      steps: addScriptedSteps(memberIndex, randomSteps),
    };
  });
}
