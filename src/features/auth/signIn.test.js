import { screen, waitFor } from '@testing-library/react-native';
import { confirmPasswordReset } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { Platform } from 'react-native';
import { fixtures, readStoredText, renderApp } from '../../../test/support/app/index.js';
import {
  completeAnswers,
  createUniqueEmail,
  submitSignIn,
} from '../../../test/support/signUpSteps.js';

const FULL_WIDTH_OFFSET = 0xfee0;
const WRONG_CREDENTIALS_TEXT = 'The e-mail address or password is not right.';

const findSearchTab = () => screen.findByRole('tab', { name: 'Search' });

function convertToFullWidth(text) {
  return text.replace(/./g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}

let member;

beforeAll(async () => {
  member = await fixtures.createMember();
});

test.each([
  ['capitals and spaces', (email) => ` ${email.toUpperCase()} `],
  ['full-width characters', convertToFullWidth],
])('signs in with an address typed with %s', async (_, convertEmail) => {
  const app = await renderApp();

  await submitSignIn(app, { email: convertEmail(member.email), password: member.password });

  expect(await findSearchTab()).toBeSelected();
});

test('shows progress while the request is pending', async () => {
  const app = await renderApp();
  const releaseRequests = app.holdOperation('signIn');

  await submitSignIn(app, member);

  expect(await screen.findByRole('button', { name: 'Sign in', busy: true })).toBeOnTheScreen();
  releaseRequests();
  await findSearchTab();
});

test('retries with the same credentials after a network failure', async () => {
  const app = await renderApp();
  const endFault = app.failOperation('signIn');
  await submitSignIn(app, member);
  await app.waitForText(app.t('errors.network'));
  endFault();

  await app.pressControl('Retry');

  expect(await findSearchTab()).toBeSelected();
});

test('tells a removed member that the account is unavailable', async () => {
  const removedMember = await fixtures.createMember();
  const reason = { code: 'spam', note: null };
  await fixtures.callAsModerator('removeMember', { memberId: removedMember.uid, reason });
  const app = await renderApp();

  await submitSignIn(app, removedMember);

  await app.waitForText(/^This account is unavailable/);
});

test('carries a refused address into a fresh sign-up', async () => {
  const email = createUniqueEmail();
  const app = await renderApp();
  await submitSignIn(app, { email, password: 'not-the-password' });
  await app.waitForText(WRONG_CREDENTIALS_TEXT);

  await app.pressControl('Sign up with this address');
  await completeAnswers(app, { platform: Platform.OS });

  expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
});

test('signs in with a password that was set through the reset link', async () => {
  const { email } = await fixtures.createMember();
  const app = await renderApp();
  await submitSignIn(app, { email, password: 'not-the-password' });
  await app.pressControl('Reset your password');
  await app.pressControl('Send the link');
  await app.waitForText('Check your inbox');

  const [{ oobCode }] = await fixtures.listEmailLinks(email);
  await confirmPasswordReset(app.getServices().apiClient.auth, oobCode, 'a-new-password');
  await app.pressControl('Back to sign-in');
  await app.fillField('Password', 'a-new-password');
  await app.pressControl('Sign in');

  expect(await findSearchTab()).toBeSelected();
});

test('explains a connection that is lost before the member has loaded, then recovers', async () => {
  const app = await renderApp();
  const { auth, firestore } = app.getServices().apiClient;
  await disableNetwork(firestore);
  await submitSignIn(app, member);
  await waitFor(() => expect(auth.currentUser).not.toBeNull());

  await app.goOffline();
  await app.waitForText(/^You’re still signed in/);
  await app.goOnline();

  expect(await findSearchTab()).toBeSelected();
});

test('keeps nothing of the first member after a second one signs in', async () => {
  const secondMember = await fixtures.createMember();
  const app = await renderApp({ member });
  await app.waitForStoredText(member.nickname);
  await app.pressControl('Me');
  await app.pressControl('Settings');
  await app.pressControl('Sign out');
  await app.waitForText(app.t('settings.signOut.title'));
  await app.pressControl('Sign out');

  await submitSignIn(app, secondMember);
  await app.pressControl('Me');

  await app.waitForText(new RegExp(secondMember.nickname));
  await app.waitForStoredText(secondMember.nickname);
  expect(screen.queryByText(new RegExp(member.nickname))).not.toBeOnTheScreen();
  expect(await readStoredText()).not.toContain(member.uid);
});
