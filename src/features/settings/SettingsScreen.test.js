import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import { applyActionCode } from 'firebase/auth';
import { Linking } from 'react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';
import { openSettings } from '../../../test/support/settingsSteps.js';
import { createUniqueEmail } from '../../../test/support/signUpSteps.js';
import { requestEmailChange } from '../../api/auth.js';

async function renderSettings() {
  const member = await fixtures.createMember({ language: 'en' });
  const app = await renderApp({ member });
  await openSettings(app);
  return { app, member };
}

function expectSavedLanguage(member, language) {
  return waitFor(async () =>
    expect(await fixtures.readDocument(`settings/${member.uid}`)).toMatchObject({ language }),
  );
}

test('switches the language and saves it for pushes', async () => {
  const { app, member } = await renderSettings();

  await app.pressControl('Language');
  await app.pressControl('日本語');

  await app.waitForText('ブロックリスト');
  await expectSavedLanguage(member, 'ja');
});

test('saves a language chosen offline after reconnecting', async () => {
  const { app, member } = await renderSettings();
  await app.goOffline();
  await app.pressControl('Language');
  await app.pressControl('日本語');
  await app.waitForText('ブロックリスト');

  await app.goOnline();

  await expectSavedLanguage(member, 'ja');
});

test('saves the new language when the phone’s language has changed', async () => {
  const member = await fixtures.createMember({ language: 'en' });
  const app = await renderApp({ member, stored: { savedLanguage: 'en' } });

  getLocales.mockReturnValue([{ languageCode: 'ja' }]);
  await app.restart();

  await expectSavedLanguage(member, 'ja');
});

test('shows an e-mail address that was changed outside the app', async () => {
  const { app, member } = await renderSettings();
  await app.waitForText(member.email);
  const { apiClient } = app.getServices();
  const email = createUniqueEmail();
  await requestEmailChange(apiClient, { email, password: member.password, language: 'en' });

  await app.setAppState('background');
  const [{ oobCode }] = await fixtures.listEmailLinks(member.email);
  await applyActionCode(apiClient.auth, oobCode);
  await app.setAppState('active');

  await app.waitForText(email);
});

test('shows the version and opens the terms, privacy policy and licences', async () => {
  const { app } = await renderSettings();
  expect(screen.getByText(`Version ${app.getServices().appInfo.version}`)).toBeOnTheScreen();

  for (const [rowTitle, expectedText] of [
    ['Terms of use', /must be 18 or older/],
    ['Privacy policy', /keyed hash of your e-mail address, which/],
    ['Licences', 'Fluent Emoji'],
  ]) {
    await app.pressControl(rowTitle);
    await app.waitForText(expectedText);
    await app.pressControl('Back');
  }
});

test('offers the support address to write to, and to copy when no mail app opens', async () => {
  const { app } = await renderSettings();
  const { supportEmail } = app.getServices().appInfo;
  Linking.openURL.mockRejectedValueOnce(new Error('No activity handles the URL'));

  await app.pressControl('Contact support');
  await app.pressControl('Write an e-mail');
  await app.waitForText(`No mail app opened. Please write to ${supportEmail}.`);
  await app.pressControl('Contact support');
  await app.pressControl('Copy the address');

  await app.waitForText('Address copied');
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(`mailto:${supportEmail}?`));
  expect(await getStringAsync()).toBe(supportEmail);
});

test('shows the privacy policy to a visitor who has not signed up', async () => {
  const app = await renderApp();

  await app.pressControl('Help');
  await app.pressControl('Privacy policy');

  await app.waitForText('1. What we collect');
});
