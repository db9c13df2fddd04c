import { isBlankText } from './text.js';

const RECOMMENDED_PHOTO_COUNT = 3;

// In order of usefulness; the weights add up to 100. Family items are optional and never count.
const COMPLETENESS_STEPS = [
  { step: 'photo', weight: 20, isDone: ({ photoCount }) => photoCount > 0 },
  { step: 'intro', weight: 20, isDone: ({ profile }) => !isBlankText(profile.intro) },
  {
    step: 'verification',
    weight: 20,
    isDone: ({ user }) => user.idStatus === 'pending' || user.idStatus === 'approved',
  },
  { step: 'communities', weight: 15, isDone: ({ user }) => user.communityIds.length > 0 },
  {
    step: 'morePhotos',
    weight: 10,
    isDone: ({ photoCount }) => photoCount >= RECOMMENDED_PHOTO_COUNT,
  },
  { step: 'marriageIntent', weight: 5, isDone: ({ profile }) => profile.marriageIntent !== null },
  { step: 'occupation', weight: 5, isDone: ({ profile }) => profile.occupation !== null },
  { step: 'height', weight: 5, isDone: ({ profile }) => profile.heightCm !== null },
];

/** Returns `{ percent, nextStep }`; `nextStep` is null at 100. Rejected photos do not count. */
export function computeProfileCompleteness({ user, profile, photos }) {
  const photoCount = photos.filter((photo) => photo.review !== 'rejected').length;
  const openSteps = COMPLETENESS_STEPS.filter(
    ({ isDone }) => !isDone({ user, profile, photoCount }),
  );
  return {
    percent: openSteps.reduce((percent, { weight }) => percent - weight, 100),
    nextStep: openSteps[0]?.step ?? null,
  };
}
