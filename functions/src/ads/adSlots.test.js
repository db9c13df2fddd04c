import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { createSolidImage } from '../../../test/support/server/testImages.js';
import { createAdSlot, deleteAdSlot, listAdSlots, setAdSlotActive } from './adSlots.js';

const server = setUpTestServer();
const AD = {
  advertiser: 'Komorebi Camp',
  title: { ja: '親子キャンプ', en: 'Family camping' },
  body: { ja: '手ぶらでどうぞ', en: 'No gear needed' },
  targetUrl: 'https://example.com/camp',
};

async function createSlot(fields) {
  const imageBuffer = await createSolidImage(40, 30).png().toBuffer();
  return createAdSlot(server, { ...AD, imageBuffer, ...fields });
}

async function listServedAds() {
  return (await server.callOperation(await server.createTestMember(), 'searchMembers')).ads;
}

test('returns a new slot with the search page', async () => {
  const slotId = await createSlot();

  expect(await listServedAds()).toMatchObject([
    { id: slotId, ...AD, image: { key: `ads/${slotId}` } },
  ]);
});

test('does not serve an inactive slot', async () => {
  await setAdSlotActive(server, await createSlot(), false);

  expect(await listServedAds()).toEqual([]);
});

test('leaves an existing slot as it is', async () => {
  await createSlot({ slotId: 'camp' });

  await createSlot({ slotId: 'camp', advertiser: 'Other' });

  expect(await listAdSlots(server)).toMatchObject([{ id: 'camp', advertiser: AD.advertiser }]);
});

test.each(['http://example.com', 'tel:0312345678', 'example.com'])(
  'refuses the target %s',
  async (targetUrl) => {
    await expect(createSlot({ targetUrl })).rejects.toThrow('targetUrl: must be an https URL');
  },
);

test('refuses a sixth active slot, new or reactivated', async () => {
  const inactiveSlotId = await createSlot();
  await setAdSlotActive(server, inactiveSlotId, false);
  for (let slotIndex = 0; slotIndex < 5; slotIndex++) await createSlot();

  await expect(createSlot()).rejects.toThrow('at most 5');
  await expect(setAdSlotActive(server, inactiveSlotId, true)).rejects.toThrow('at most 5');
  expect(server.mediaStore.listKeys()).toHaveLength(6);
});

test('deletes a slot with its image', async () => {
  await deleteAdSlot(server, await createSlot());

  expect(await listAdSlots(server)).toEqual([]);
  expect(server.mediaStore.listKeys()).toEqual([]);
  expect(await listServedAds()).toEqual([]);
});

test('names a slot id that does not exist', async () => {
  await expect(deleteAdSlot(server, 'missing')).rejects.toThrow('slotId missing does not exist');
});
