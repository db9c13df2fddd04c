import { createBlankProfile } from './profile.js';
import { computeProfileCompleteness } from './profileCompleteness.js';

const blankMember = {
  user: { idStatus: 'none', communityIds: [] },
  profile: createBlankProfile('parent'),
  photos: [],
};

test('suggests the introduction once there is a photo', () => {
  expect(computeProfileCompleteness({ ...blankMember, photos: [{ review: 'pending' }] })).toEqual({
    percent: 20,
    nextStep: 'intro',
  });
});

test('does not count a rejected photo', () => {
  expect(computeProfileCompleteness({ ...blankMember, photos: [{ review: 'rejected' }] })).toEqual({
    percent: 0,
    nextStep: 'photo',
  });
});

test('reaches 100 with every family item blank', () => {
  const filledFields = { intro: 'Hi', heightCm: 160, occupation: 'Nurse', marriageIntent: 'soon' };
  expect(
    computeProfileCompleteness({
      user: { idStatus: 'approved', communityIds: ['camping'] },
      profile: { ...blankMember.profile, ...filledFields },
      photos: Array(3).fill({ review: 'approved' }),
    }),
  ).toEqual({ percent: 100, nextStep: null });
});
