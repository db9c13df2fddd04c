import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { createJpegBase64 } from '../../../test/support/server/testImages.js';
import { MINUTE_MS } from '../../domain/durations.js';
import { runMaintenance } from '../maintenance/runMaintenance.js';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();

const createMemberWithPhotos = (photoCount) =>
  server.createTestMember({ photoReviews: Array(photoCount).fill('approved') });

async function uploadPhoto(member, input) {
  const defaults = { photoId: randomUUID(), imageBase64: await createJpegBase64() };
  return server.callOperation(member, 'createPhoto', { ...defaults, ...input });
}

async function listPhotoIds(member) {
  return (await server.callOperation(member, 'listOwnPhotos')).items.map(({ id }) => id);
}

async function readMainPhotoKey({ uid }) {
  return (await server.readDocument(`memberSearchIndex/${uid}`)).photo?.storageKey ?? null;
}

async function expectFilesToMatchDocuments() {
  const expectedKeys = (await server.readCollection('photos')).flatMap(({ storageKey }) => [
    storageKey,
    `${storageKey}-thumbnail`,
  ]);
  expect(server.mediaStore.listKeys().sort()).toEqual(expectedKeys.sort());
}

describe('createPhoto', () => {
  test('adds a pending photo last, with its image and thumbnail', async () => {
    const member = await createMemberWithPhotos(1);

    const photo = await uploadPhoto(member);

    expect(photo).toMatchObject({ review: 'pending', rejectReason: null });
    expect(await listPhotoIds(member)).toEqual([...member.photoIds, photo.id]);
    await expectFilesToMatchDocuments();
  });

  test('does not replace the bytes of an approved photo when its id is sent again', async () => {
    const member = await createMemberWithPhotos(1);

    const { image } = await uploadPhoto(member, { photoId: member.photoIds[0] });

    expect(server.mediaStore.read(image.key).toString()).toBe('image');
  });

  test("refuses an id that names an approved photo's thumbnail", async () => {
    const member = await createMemberWithPhotos(1);

    const result = uploadPhoto(member, { photoId: `${member.photoIds[0]}-thumbnail` });

    await expect(result).rejects.toMatchObject({ errorCode: 'invalidInput' });
  });

  test("refuses the id of another member's photo", async () => {
    const [member, owner] = [await createMemberWithPhotos(1), await createMemberWithPhotos(1)];

    await expect(uploadPhoto(member, { photoId: owner.photoIds[0] })).rejects.toMatchObject({
      errorCode: 'permissionDenied',
    });
  });

  test.each([
    ['deleted', (member, photoId) => server.callOperation(member, 'deletePhoto', { photoId })],
    ['replaced', (member, replacedPhotoId) => uploadPhoto(member, { replacedPhotoId })],
    ['erased', (member) => server.callOperation(member, 'eraseMemberData')],
  ])('refuses the id of a photo that was %s during its review', async (_, removePhoto) => {
    const [owner, uploader] = [await createMemberWithPhotos(1), await createMemberWithPhotos(1)];
    const { id: photoId } = await uploadPhoto(owner);
    await removePhoto(owner, photoId);

    await expect(uploadPhoto(uploader, { photoId })).rejects.toMatchObject({
      errorCode: 'permissionDenied',
    });
    await expectFilesToMatchDocuments();
  });

  test('stores six of seven simultaneous uploads and no orphan file', async () => {
    const member = await createMemberWithPhotos(0);

    const results = await Promise.allSettled(Array.from({ length: 7 }, () => uploadPhoto(member)));

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { errorCode: 'photoLimitReached', details: { limit: 6 } } },
    ]);
    expect(await listPhotoIds(member)).toHaveLength(6);
    await expectFilesToMatchDocuments();
  });

  test('stores the simultaneous uploads of 12 members', async () => {
    const members = await Promise.all(Array.from({ length: 12 }, () => createMemberWithPhotos(0)));

    await Promise.all(members.map((member) => uploadPhoto(member)));

    expect(await server.readCollection('photos')).toHaveLength(12);
  });

  test('keeps the other photos when the file is not an image', async () => {
    const member = await createMemberWithPhotos(2);
    const input = { imageBase64: btoa('text'), replacedPhotoId: member.photoIds[0] };

    await expect(uploadPhoto(member, input)).rejects.toMatchObject({
      errorCode: 'imageFormatUnsupported',
    });
    expect(await listPhotoIds(member)).toEqual(member.photoIds);
  });

  test('removes the stored file when the other upload fails', async () => {
    const member = await createMemberWithPhotos(1);
    jest.spyOn(server.mediaStore, 'upload').mockRejectedValueOnce(new Error('store is offline'));

    await expect(uploadPhoto(member)).rejects.toMatchObject({ errorCode: 'uploadFailed' });
    await expectFilesToMatchDocuments();
  });

  test('stores nothing when erasure begins during the upload', async () => {
    const member = await createMemberWithPhotos(0);
    const { upload } = server.mediaStore;
    jest.spyOn(server.mediaStore, 'upload').mockImplementation(async (key, buffer) => {
      await server.firestore.doc(`users/${member.uid}`).update({ status: 'deleting' });
      await upload(key, buffer);
    });

    await expect(uploadPhoto(member)).rejects.toMatchObject({ errorCode: 'accountUnavailable' });
    expect(server.mediaStore.listKeys()).toEqual([]);
  });

  test('replaces one of six photos at its position', async () => {
    const member = await createMemberWithPhotos(6);
    const [replacedPhotoId, ...otherPhotoIds] = member.photoIds;

    const photo = await uploadPhoto(member, { replacedPhotoId });

    expect(await listPhotoIds(member)).toEqual([photo.id, ...otherPhotoIds]);
    expect(await readMainPhotoKey(member)).toContain(otherPhotoIds[0]);
    await expectFilesToMatchDocuments();
  });
});

describe('reorderPhotos', () => {
  test('changes the order and the main photo in search', async () => {
    const member = await createMemberWithPhotos(3);
    const photoIds = member.photoIds.toReversed();

    await server.callOperation(member, 'reorderPhotos', { photoIds });

    expect(await listPhotoIds(member)).toEqual(photoIds);
    expect(await readMainPhotoKey(member)).toContain(photoIds[0]);
  });

  test('ignores unknown ids and keeps photos that the list lacks', async () => {
    const member = await createMemberWithPhotos(3);
    const [firstId, secondId, thirdId] = member.photoIds;

    await server.callOperation(member, 'reorderPhotos', { photoIds: [randomUUID(), thirdId] });

    expect(await listPhotoIds(member)).toEqual([thirdId, firstId, secondId]);
  });
});

describe('deletePhoto', () => {
  test('removes the document, its files and its entry in search', async () => {
    const member = await server.createTestMember({ photoReviews: ['approved', 'pending'] });

    await server.callOperation(member, 'deletePhoto', { photoId: member.photoIds[0] });

    expect(await listPhotoIds(member)).toEqual([member.photoIds[1]]);
    expect(await readMainPhotoKey(member)).toBeNull();
    await expectFilesToMatchDocuments();
  });

  test('refuses to delete the last photo', async () => {
    const member = await createMemberWithPhotos(1);

    const result = server.callOperation(member, 'deletePhoto', { photoId: member.photoIds[0] });

    await expect(result).rejects.toMatchObject({ errorCode: 'photoRequired' });
    await expectFilesToMatchDocuments();
  });

  test("leaves another member's photo alone", async () => {
    const [member, owner] = [await createMemberWithPhotos(2), await createMemberWithPhotos(2)];

    await server.callOperation(member, 'deletePhoto', { photoId: owner.photoIds[0] });

    expect(await listPhotoIds(owner)).toEqual(owner.photoIds);
    await expectFilesToMatchDocuments();
  });

  test('leaves the files to maintenance when the store fails', async () => {
    const member = await createMemberWithPhotos(2);
    const input = { photoId: member.photoIds[0] };
    jest.spyOn(server.mediaStore, 'remove').mockRejectedValueOnce(new Error('store is offline'));
    await expect(server.callOperation(member, 'deletePhoto', input)).rejects.toThrow('offline');
    const [{ createdAt }] = await server.readCollection('fileCleanups');
    server.setNow(createdAt.toMillis() + 16 * MINUTE_MS);

    await runMaintenance(server.createContext());

    await expectFilesToMatchDocuments();
    expect(await server.readCollection('fileCleanups')).toEqual([]);
  });
});
