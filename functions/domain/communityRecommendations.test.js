import catalog from '../data/communities.json' with { type: 'json' };
import { recommendCommunities } from './communityRecommendations.js';

function recommendFromCatalog({ user, profile, memberCountsById = {} } = {}) {
  return recommendCommunities({
    communities: catalog.map((entry) => ({
      ...entry,
      memberCount: memberCountsById[entry.id] ?? 0,
    })),
    user: { eligibility: 'parent', gender: 'female', communityIds: [], ...user },
    profile: { intro: '', freeTimeSlots: [], livesWithChildren: null, ...profile },
  });
}

const recommendIds = (options) => recommendFromCatalog(options).map(({ id }) => id);

test('leaves out joined communities', () => {
  expect(recommendIds({ user: { communityIds: ['picnics'] } })).not.toContain('picnics');
});

test('gives an open member the communities for open members first and none for parents', () => {
  const communities = recommendFromCatalog({ user: { eligibility: 'open' } });

  expect(communities[0].audience).toBe('open');
  expect(communities.filter(({ audience }) => audience === 'parent')).toEqual([]);
});

test("suggests only the single-parent community of the member's gender", () => {
  const communityIds = recommendIds({ user: { gender: 'male' } });

  expect(communityIds[0]).toBe('single-fathers');
  expect(communityIds).not.toContain('single-mothers');
});

test("leaves out communities that contradict the member's living arrangement", () => {
  expect(recommendIds({ profile: { livesWithChildren: true } })).not.toContain(
    'parenting-from-afar',
  );
  expect(recommendIds({ profile: { livesWithChildren: false } })).not.toContain('home-by-dinner');
});

test.each(['休日は温泉に行きます。', 'I love a good SAUNA.'])(
  'ranks first the interest that the introduction %j mentions',
  (intro) => {
    expect(recommendIds({ profile: { intro } })[0]).toBe('hot-springs');
  },
);

test.each([
  ['marriage intention', { profile: { marriageIntent: 'soon' } }, 'marriage-in-mind'],
  ['free time', { profile: { freeTimeSlots: ['sat-morning'] } }, 'early-birds'],
  ['joined communities', { user: { communityIds: ['hiking'] } }, 'cycling'],
  ['member count', { memberCountsById: { karaoke: 50 } }, 'karaoke'],
])('raises a community that fits the %s', (signalName, options, communityId) => {
  expect(recommendIds(options).indexOf(communityId)).toBeLessThan(
    recommendIds().indexOf(communityId),
  );
});

test('includes every category in the first twelve', () => {
  const categories = recommendFromCatalog()
    .slice(0, 12)
    .map(({ category }) => category);

  expect(new Set(categories).size).toBe(3);
});
