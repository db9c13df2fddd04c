import { screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../support/app/index.js';

const findSearchTab = ({ t }) => screen.findByRole('tab', { name: t('common.tabs.Search') });

let member;

beforeAll(async () => {
  member = await fixtures.createMember();
});

test("opens a signed-in member on Search, in the phone's language", async () => {
  await renderApp({ member, language: 'ja' });

  expect(await screen.findAllByRole('tab', { name: 'さがす', selected: true })).toHaveLength(1);
});

test('keeps the member signed in after a restart', async () => {
  const app = await renderApp({ member });
  await findSearchTab(app);

  await app.restart();

  expect(await findSearchTab(app)).toBeSelected();
});

test('starts offline from the cached session, and drops the banner on reconnecting', async () => {
  const app = await renderApp({ member });
  await app.waitForStoredText(member.nickname);
  await app.goOffline();

  await app.restart();

  expect(await findSearchTab(app)).toBeSelected();
  await app.waitForText(/^Offline/);
  await app.goOnline();
  await app.waitForTextToDisappear(/^Offline/);
});

test('opens from the cache before Auth has responded, and listens once it has', async () => {
  const app = await renderApp({ member });
  await app.waitForStoredText(member.nickname);
  const releaseLookup = app.holdOperation('lookUpAccount');

  await app.restart();

  await app.pressControl(app.t('common.tabs.Chats'));
  releaseLookup();
  await app.waitForText(app.t('chat.emptyTitle'));
});
