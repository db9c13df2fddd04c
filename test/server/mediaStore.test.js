import { createFakeServicesClient } from '../../dev/fakeServices/createFakeServicesClient.js';
import { startFakeServices } from '../../dev/fakeServices/startFakeServices.js';
import { createFakeMediaStore } from '../../dev/mediaStore.fake.js';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { normalizeImage } from '../../functions/src/media/normalizeImage.js';
import { setUpTestServer } from '../support/server/createTestServer.js';
import { startProductionMediaStore } from '../support/server/startProductionMediaStore.js';
import { createNoiseImage } from '../support/server/testImages.js';

const PHOTO_KEY = 'photos/owner/photo';
const ID_IMAGE_KEY = 'id/owner/submission-document';
const IMAGE = Buffer.from('image bytes');
const server = setUpTestServer();

const startProductionStore = () => startProductionMediaStore(server);

async function startFakeStore() {
  const { port, stop } = await startFakeServices({ port: 0 });
  const fakeServicesClient = createFakeServicesClient({ ports: { fakeServices: port } });
  return { mediaStore: createFakeMediaStore(fakeServicesClient), stop };
}

function setUpStore(startStore) {
  const store = {};
  beforeEach(async () => {
    Object.assign(store, await startStore());
  });
  afterEach(() => store.stop());
  return store;
}

async function uploadImage({ mediaStore }, key, buffer = IMAGE) {
  await mediaStore.upload(key, buffer);
  return mediaStore.getUrl(key);
}

const fetchStatus = async (url, options) => (await fetch(url, options)).status;
const fetchBytes = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

describe.each([
  ['production', startProductionStore],
  ['fake', startFakeStore],
])('the %s MediaStore', (_, startStore) => {
  const store = setUpStore(startStore);

  test.each([PHOTO_KEY, ID_IMAGE_KEY, 'ads/slot'])('serves the bytes of %s', async (key) => {
    expect(await fetchBytes(await uploadImage(store, key))).toEqual(IMAGE);
  });

  test('answers an earlier URL with 404 after removal', async () => {
    const url = await uploadImage(store, PHOTO_KEY);

    await store.mediaStore.remove(PHOTO_KEY);

    expect(await fetchStatus(url)).toBe(404);
  });

  test('accepts the removal of a missing file', async () => {
    await expect(store.mediaStore.remove(PHOTO_KEY)).resolves.toBeUndefined();
  });

  test('holds the largest normalized image', async () => {
    const noisePng = await createNoiseImage(1080, 1080).png().toBuffer();
    const { imageBuffer } = await normalizeImage(noisePng);

    const servedBytes = await fetchBytes(await uploadImage(store, PHOTO_KEY, imageBuffer));

    expect(servedBytes.equals(imageBuffer)).toBe(true);
    expect(imageBuffer.length).toBeLessThan(1_048_000);
  });
});

describe('a production URL', () => {
  const store = setUpStore(startProductionStore);

  test.each([
    [PHOTO_KEY, 24 * 60],
    [ID_IMAGE_KEY, 5],
  ])('for %s expires after %i minutes', async (key, lifetimeMinutes) => {
    const url = await uploadImage(store, key);

    server.advanceClock(lifetimeMinutes * MINUTE_MS - 1);
    expect(await fetchStatus(url)).toBe(200);
    server.advanceClock(1);
    expect(await fetchStatus(url)).toBe(403);
  });

  test.each([
    ['key', ID_IMAGE_KEY],
    ['expiresAt', '9999999999999'],
    ['signature', ''],
  ])('is refused with an altered %s', async (parameterName, value) => {
    await uploadImage(store, ID_IMAGE_KEY);
    const url = new URL(await uploadImage(store, PHOTO_KEY));

    url.searchParams.set(parameterName, value);

    expect(await fetchStatus(url)).toBe(403);
  });

  test('is refused without its query', async () => {
    const [urlWithoutQuery] = (await uploadImage(store, PHOTO_KEY)).split('?');

    expect(await fetchStatus(urlWithoutQuery)).toBe(403);
  });

  test('is read-only', async () => {
    expect(await fetchStatus(await uploadImage(store, PHOTO_KEY), { method: 'DELETE' })).toBe(405);
  });

  test.each([
    [PHOTO_KEY, 'private, max-age=86400'],
    [ID_IMAGE_KEY, 'no-store'],
  ])('for %s has Cache-Control %s', async (key, expectedHeader) => {
    const response = await fetch(await uploadImage(store, key));

    expect(response.headers.get('Cache-Control')).toBe(expectedHeader);
  });
});
