import { MAX_IMAGE_BYTES } from '@hidamari/functions/domain/limits.js';
import { screen, waitFor } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

const findButton = (name) => screen.findByRole('button', { name });

function createPickedFile(content, fileSize) {
  const uri = `data:image/jpeg;base64,${Buffer.from(content).toString('base64')}`;
  return { uri, width: 100, height: 100, fileSize };
}

async function openPhotos(memberOptions, appOptions) {
  const member = await fixtures.createMember({ idStatus: 'none', ...memberOptions });
  const app = await renderApp({ member, ...appOptions });
  await app.pressControl('Me');
  await app.pressControl('Photos');
  await findButton(/^Main photo,/);
  return { member, app };
}

async function listPhotoIds(member) {
  const { items } = await fixtures.callOperation(member, 'listOwnPhotos');
  return items.map(({ id }) => id);
}

describe('uploading', () => {
  test('takes a tile from uploading through review to approved without a refresh', async () => {
    const { member, app } = await openPhotos();
    const releaseRequests = app.holdOperation('createPhoto');
    await app.pressControl('Add photo 5');
    await screen.findByLabelText('Uploading photo 2');

    releaseRequests();
    await findButton('Photo 2, In review');
    const [, photoId] = await listPhotoIds(member);
    await fixtures.callAsModerator('decidePhoto', { photoId, decision: 'approved' });

    expect(await findButton('Photo 2, Approved')).toBeVisible();
  });

  test('keeps a failed upload after leaving the screen and stores it once on retry', async () => {
    const { member, app } = await openPhotos();
    await fixtures.setUploadsFailing(member, true);
    await app.pressControl('Add photo 2');
    await app.waitForText('Photo 2 wasn’t uploaded');
    await app.pressControl('Back');
    await app.pressControl('Photos');

    await fixtures.setUploadsFailing(member, false);
    await app.pressControl('Retry uploading photo 2');
    await findButton('Photo 2, In review');

    expect(await listPhotoIds(member)).toHaveLength(2);
    expect(screen.queryByText('Photo 2 wasn’t uploaded')).toBeNull();
  });

  test('restores the original photo when its failed replacement is cancelled', async () => {
    const { app } = await openPhotos();
    app.failOperation('createPhoto');
    await app.pressControl('Main photo, Approved');
    await app.pressControl('Replace photo');
    await app.pressControl('Cancel uploading photo 1');

    expect(await findButton('Main photo, Approved')).toBeVisible();
  });

  test('names the cause of each unusable file and keeps the other photos', async () => {
    const { member, app } = await openPhotos();
    const messagesByFile = [
      [createPickedFile('large', MAX_IMAGE_BYTES + 1), /over 10 MB/],
      [createPickedFile('plain text'), /not a JPEG or PNG/],
      [createPickedFile([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]), /damaged/],
    ];
    for (const [file, expectedMessage] of messagesByFile) {
      await app.setNextPhoto(file);
      await app.pressControl('Add photo 2');
      await app.waitForText(expectedMessage);
    }

    expect(await findButton('Add photo 2')).toBeVisible();
    expect(await listPhotoIds(member)).toEqual(member.photoIds);
  });

  test('offers no free slot once photos and queued uploads number six', async () => {
    const { member, app } = await openPhotos({ photoCount: 4, photoReview: 'pending' });
    const releaseRequests = app.holdOperation('createPhoto');
    await app.pressControl('Add photo 5');
    await screen.findByLabelText('Uploading photo 5');
    await app.pressControl('Add photo 6');
    await screen.findByLabelText('Uploading photo 6');
    expect(screen.queryByRole('button', { name: /^Add photo/ })).toBeNull();

    releaseRequests();
    await findButton('Photo 6, In review');
    expect(await listPhotoIds(member)).toHaveLength(6);
  });

  test('explains denied access and opens the system settings', async () => {
    const { app } = await openPhotos({}, { fakeState: { arePhotosDenied: true } });
    await app.pressControl('Add photo 2');
    await app.waitForText('Allow access to your photos');
    await app.pressControl('Open settings');

    await waitFor(() => expect(app.getOpenSettingsCount()).toBe(1));
  });
});

describe('arranging', () => {
  test('stores the order after making a photo main and moving another', async () => {
    const { member, app } = await openPhotos({ photoCount: 3, photoReview: 'pending' });
    const [firstId, secondId, thirdId] = member.photoIds;
    await app.pressControl('Photo 3, In review');
    await app.pressControl('Make main photo');
    await app.pressControl('Photo 2, In review');
    await app.pressControl('Move later');

    await waitFor(async () =>
      expect(await listPhotoIds(member)).toEqual([thirdId, secondId, firstId]),
    );
  });

  test('deletes a photo after confirmation, but never the last one', async () => {
    const { member, app } = await openPhotos({ photoCount: 2 });
    await app.pressControl('Main photo, Approved');
    await app.pressControl('Delete photo');
    await app.pressControl('Delete');
    await app.waitForText('Photo deleted');
    await app.pressControl('Main photo, Approved');

    expect(await findButton('Delete photo')).toBeDisabled();
    expect(await listPhotoIds(member)).toEqual([member.photoIds[1]]);
  });

  test('shows why a photo was rejected and replaces it', async () => {
    const { member, app } = await openPhotos({ photoReview: 'rejected' });
    await app.waitForText('The face is not clearly visible');
    await app.pressControl(/Choose another photo/);
    await findButton('Main photo, In review');

    const photoIds = await listPhotoIds(member);
    expect(photoIds).toHaveLength(1);
    expect(photoIds).not.toEqual(member.photoIds);
  });

  test('disables changes offline', async () => {
    const { app } = await openPhotos();
    await app.goOffline();
    await app.waitForText(/^Offline/);
    expect(await findButton('Add photo 2')).toBeDisabled();

    await app.pressControl('Main photo, Approved');
    expect(await findButton('Replace photo')).toBeDisabled();
  });
});

test('continues sign-up only once a photo is stored', async () => {
  const member = await fixtures.createMember({
    photoCount: 0,
    idStatus: 'none',
    onboardingStep: 'photos',
  });
  const app = await renderApp({ member });
  await app.pressControl('Continue');
  await app.waitForText('You need at least one photo.');

  await app.pressControl('Add your main photo');
  await findButton('Main photo, In review');
  await app.pressControl('Continue');

  expect(await screen.findByText('Introduce yourself')).toBeVisible();
});

test('opens the next sign-up step with its form already loaded', async () => {
  const member = await fixtures.createMember({ idStatus: 'none', onboardingStep: 'photos' });
  const app = await renderApp({ member });
  await findButton(/^Main photo,/);
  await app.waitForStoredText(member.profile.intro);
  await app.pressControl('Continue');

  await app.waitForText('Introduce yourself');

  expect(screen.getByLabelText('Self-introduction')).toHaveDisplayValue(member.profile.intro);
});
