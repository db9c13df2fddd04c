import { importCommunityCatalog } from '@hidamari/functions/src/communities/importCommunityCatalog.js';
import pMap from 'p-map';
import { runWithoutTriggers } from '../backend/emulatorApi.js';
import { createMemberFactory } from '../backend/memberFactory.js';
import { createSeedMembers } from './createSeedMembers.js';
import { FEATURED_MEMBERS } from './featuredMembers.js';
import { getPastDate } from './getPastDate.js';
import { seedAdSlots } from './seedAdSlots.js';
import { seedModeration } from './seedModeration.js';
import { seedRelationships } from './seedRelationships.js';

const CONCURRENCY_PER_GENDER = 3;
const FEATURED_SIGN_UP_HOURS_AGO = 240;
// The likes, chats and reports use members from index 10 to 39, who must be verified.
const ID_STATUS_BY_INDEX = { 4: 'pending', 7: 'none', 9: 'pending', 42: 'none', 47: 'rejected' };

function createGeneratedMembers(factory, gender) {
  const createMember = (options, index) =>
    factory.createMember({
      ...options,
      idStatus: ID_STATUS_BY_INDEX[index] ?? 'approved',
      // From an hour to two months ago, so that every activity label occurs.
      now: getPastDate(1 + (index * index) / 2),
    });
  return pMap(createSeedMembers(gender), createMember, { concurrency: CONCURRENCY_PER_GENDER });
}

async function createFeaturedMembers(factory) {
  const now = getPastDate(FEATURED_SIGN_UP_HOURS_AGO);
  const entries = await pMap(Object.entries(FEATURED_MEMBERS), async ([name, options]) => [
    name,
    await factory.createMember({ ...options, now }),
  ]);
  return Object.fromEntries(entries);
}

async function pinCommunities(backend, members) {
  for (const { uid, communityIds, now } of members) {
    const input = { communityIds: communityIds.slice(0, 2) };
    await backend.callOperation(uid, 'setPinnedCommunities', input, now);
  }
}

/** Fills an empty database through the real handlers. */
export function seedDatabase(backend, { onProgress = () => {} } = {}) {
  return runWithoutTriggers(backend.ports, async () => {
    const factory = createMemberFactory(backend);
    await Promise.all([importCommunityCatalog(backend.firestore), seedAdSlots(backend)]);

    const featured = await createFeaturedMembers(factory);
    const [women, men] = await Promise.all([
      createGeneratedMembers(factory, 'female'),
      createGeneratedMembers(factory, 'male'),
    ]);
    onProgress(`Seeded ${Object.keys(featured).length + women.length + men.length} members`);

    const seed = { backend, factory, featured, women, men };
    await seedRelationships(seed);
    await seedModeration(seed);
    await pinCommunities(backend, [featured.aoi, featured.kenji]);
    onProgress('Seeded likes, chats and the moderation queues');
  });
}
