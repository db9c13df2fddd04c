import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { unmountAndCleanUp } from '../support/app/cleanupTasks.js';
import { fixtures, readStoredText, renderApp } from '../support/app/index.js';

const FILTERS = { prefectures: ['shimane'] };
const CANDIDATE_NICKNAME = 'Shimane Dad';
const STALE_NICKNAME = 'Outdated Dad';

let member;

beforeAll(async () => {
  [member] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ gender: 'male', nickname: CANDIDATE_NICKNAME, prefecture: 'shimane' }),
  ]);
});

const getMemberKey = (name) => `hidamari:member:${member.uid}:${name}`;
const findSearchTab = ({ t }) => screen.findByRole('tab', { name: t('common.tabs.Search') });
const findCandidate = () => screen.findAllByText(new RegExp(CANDIDATE_NICKNAME));

/** Uses the app until its cache is saved, closes it, runs `changeStorage` and starts it again. */
async function restartWithChangedStorage(changeStorage) {
  const app = await renderApp({ member, stored: { searchFilters: FILTERS } });
  await app.waitForStoredText(CANDIDATE_NICKNAME);
  await unmountAndCleanUp();
  await changeStorage();
  await app.restart();
  return app;
}

async function changeCache(changePersistedClient) {
  const persistedClient = JSON.parse(await AsyncStorage.getItem(getMemberKey('queryCache')));
  const changedClient = changePersistedClient(persistedClient);
  await AsyncStorage.setItem(getMemberKey('queryCache'), JSON.stringify(changedClient));
}

function replaceCachedData(rootKey, data) {
  return changeCache((persistedClient) => {
    for (const { queryKey, state } of persistedClient.clientState.queries) {
      if (queryKey[0] === rootKey) state.data = data;
    }
    return persistedClient;
  });
}

test.each([
  ['invalid JSON', '{"clientState":'],
  ['a wrong shape', '[{"clientState":7}]'],
])('starts when every entry of the app holds %s', async (_, storedText) => {
  const keys = [
    'hidamari:language',
    'hidamari:session:authUser',
    ...['queryCache', 'searchFilters', 'sendQueue', 'savedLanguage'].map(getMemberKey),
  ];

  const app = await restartWithChangedStorage(() =>
    AsyncStorage.multiSet(keys.map((key) => [key, storedText])),
  );

  expect(await findSearchTab(app)).toBeSelected();
});

test('starts signed out and erases the cache when the session and sign-up draft are corrupt', async () => {
  const warningSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await restartWithChangedStorage(async () => {
    const keys = [...(await AsyncStorage.getAllKeys()), 'hidamari:signUp:draft'].filter(
      (key) => key !== getMemberKey('queryCache'),
    );
    await AsyncStorage.multiSet(keys.map((key) => [key, '{"uid":']));
  });

  await app.waitForText('Sign in');
  warningSpy.mockRestore();
  expect(await readStoredText()).not.toContain(CANDIDATE_NICKNAME);
});

test('starts when the phone cannot read the cache', async () => {
  const multiGet = AsyncStorage.multiGet.getMockImplementation();
  await restartWithChangedStorage(() =>
    AsyncStorage.multiGet.mockImplementation((keys, callback) =>
      keys.includes(getMemberKey('queryCache'))
        ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
        : multiGet(keys, callback),
    ),
  );

  expect(await findCandidate()).not.toEqual([]);
  AsyncStorage.multiGet.mockImplementation(multiGet);
});

test('discards a cache of another version', async () => {
  await restartWithChangedStorage(() =>
    changeCache((persistedClient) => ({
      ...JSON.parse(JSON.stringify(persistedClient).replaceAll(CANDIDATE_NICKNAME, STALE_NICKNAME)),
      buster: '0',
    })),
  );

  expect(await findCandidate()).not.toEqual([]);
  expect(await readStoredText()).not.toContain(STALE_NICKNAME);
});

describe('a well-formed cache that makes a screen throw', () => {
  let errorSpy;

  beforeEach(() => {
    errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => errorSpy.mockRestore());

  async function crashAtStart(rootKey, data) {
    const app = await restartWithChangedStorage(() => replaceCachedData(rootKey, data));
    await app.waitForText(app.t('common.crashTitle'));
    return app;
  }

  test('is gone on retry, which keeps the sign-in and the stored filters', async () => {
    const app = await crashAtStart('memberLists', { pages: [null], pageParams: [null] });

    await app.pressControl(app.t('common.retry'));

    expect(await findCandidate()).not.toEqual([]);
    expect(await AsyncStorage.getItem(getMemberKey('searchFilters'))).toContain('shimane');
  });

  test('is gone after a restart', async () => {
    const app = await crashAtStart('ownDocument', { status: 'unknown' });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(getMemberKey('queryCache'))).toBeNull(),
    );

    await app.restart();

    expect(await findCandidate()).not.toEqual([]);
  });
});
