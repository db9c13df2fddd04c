import { getProfileSchema } from '@hidamari/functions/domain/schemas/profile.js';
import * as v from 'valibot';
import { createSeedMembers } from './createSeedMembers.js';
import { FEATURED_MEMBERS } from './featuredMembers.js';

const generatedMembers = [...createSeedMembers('female'), ...createSeedMembers('male')];

// The seed writes profiles with the Admin SDK, which bypasses the rules' validation.
test('every seed profile passes the profile schema', () => {
  const members = [...generatedMembers, ...Object.values(FEATURED_MEMBERS)];
  const invalidMembers = members.filter(
    ({ eligibility = 'parent', profile }) =>
      profile && !v.is(getProfileSchema(eligibility), profile),
  );

  expect(invalidMembers).toEqual([]);
});

test('no two generated members have the same introduction', () => {
  const intros = new Set(generatedMembers.map(({ profile }) => profile.intro));

  expect(intros.size).toBe(generatedMembers.length);
});
