import { MINUTE_MS } from '../../functions/domain/durations.js';
import { setUpTestServer } from '../support/server/createTestServer.js';
import { createModerator } from '../support/server/safetyFixtures.js';
import { startProductionMediaStore } from '../support/server/startProductionMediaStore.js';

const REASON = { code: 'showsChild', note: null };
const server = setUpTestServer();
let stopMediaServer;

beforeEach(async () => {
  const { mediaStore, stop } = await startProductionMediaStore(server);
  stopMediaServer = stop;
  Object.assign(server.mediaStore, mediaStore);
});
afterEach(() => stopMediaServer());

function fetchStatuses({ url, thumbnailUrl }) {
  return Promise.all([url, thumbnailUrl].map(async (imageUrl) => (await fetch(imageUrl)).status));
}

/** Another member loads both photos of the owner, and then the first one is taken down. */
async function takeDownViewedPhoto() {
  const owner = await server.createTestMember({ photoReviews: ['approved', 'approved'] });
  const viewer = await server.createTestMember({ gender: 'male' });
  const moderator = await createModerator(server);
  const input = { memberId: owner.uid };
  const { photos: viewedImages } = await server.callOperation(viewer, 'getMemberProfile', input);
  await server.callOperation(moderator, 'takeDownPhoto', {
    photoId: owner.photoIds[0],
    reason: REASON,
  });
  server.advanceClock(MINUTE_MS);
  return { owner, moderator, viewedImages };
}

test('a take-down invalidates the URLs of that photo that other members hold', async () => {
  const { viewedImages } = await takeDownViewedPhoto();

  expect(await fetchStatuses(viewedImages[0])).toEqual([403, 403]);
});

test("a take-down keeps the URLs of the member's other photos valid", async () => {
  const { viewedImages } = await takeDownViewedPhoto();

  expect(await fetchStatuses(viewedImages[1])).toEqual([200, 200]);
});

test('a moderator can still load a photo that was taken down', async () => {
  const { owner, moderator } = await takeDownViewedPhoto();

  const input = { memberId: owner.uid };
  const { photos } = await server.callOperation(moderator, 'getModeratedMember', input);

  expect(await fetchStatuses(photos[0].image)).toEqual([200, 200]);
});
