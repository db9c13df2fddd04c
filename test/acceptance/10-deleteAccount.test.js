import { waitFor } from '@testing-library/react-native';
import { fixtures, readStoredText, renderApp } from '../support/app/index.js';
import { confirmDeletion, openAccountDeletion } from '../support/settingsSteps.js';
import { submitSignIn } from '../support/signUpSteps.js';

const fetchStatus = async (url) => (await fetch(url, { method: 'HEAD' })).status;

test('acceptance 10: after deletion, signing in leads to a fresh sign-up and photos are not found', async () => {
  const [member, partner] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ gender: 'male' }),
  ]);
  await fixtures.createMatch(member, partner);
  await fixtures.sendMessage(member, partner, 'Hello');
  const {
    items: [photo],
  } = await fixtures.callOperation(member, 'listOwnPhotos');
  expect(await fetchStatus(photo.image.url)).toBe(200);
  const app = await renderApp({ member });
  await app.waitForStoredText(member.uid);

  await openAccountDeletion(app);
  await confirmDeletion(app, member);
  await app.waitForText('Your account is deleted');
  await app.pressControl('OK');

  await waitFor(async () => expect(await fixtures.findAuthUser(member.email)).toBeNull());
  expect(await fetchStatus(photo.image.url)).toBe(404);
  expect(await fetchStatus(photo.image.thumbnailUrl)).toBe(404);
  await submitSignIn(app, member);
  expect(await readStoredText()).not.toContain(member.uid);
  await app.pressControl('Sign up with this address');
  await app.waitForText('Which describes you?');
});
