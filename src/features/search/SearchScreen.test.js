import { fireEvent, screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

const TOTTORI_FILTER = { searchFilters: { prefectures: ['tottori'] } };

let viewer;
let father;
let openMan;

const createNamePattern = ({ nickname }) => new RegExp(`^${nickname}, `);

beforeAll(async () => {
  const options = { gender: 'male', prefecture: 'tottori' };
  [viewer, father, openMan] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ ...options, profile: { childrenCount: 2, childrenAges: [4, 8] } }),
    fixtures.createMember({ ...options, eligibility: 'open' }),
  ]);
});

test('applies the filters chosen in the sheet', async () => {
  const app = await renderApp({ member: viewer });
  await app.pressControl('Filters');
  await app.pressControl('Prefecture');
  await app.pressControl('Tottori');
  await app.pressControl('Done');
  await app.pressControl('2 children');
  await app.pressControl('Show results');

  await screen.findByRole('button', { name: 'Tottori', selected: true });
  expect(await screen.findByText(createNamePattern(father))).toBeOnTheScreen();
  expect(screen.queryByText(createNamePattern(openMan))).toBeNull();
});

test('keeps an age bound set with a screen reader after a restart', async () => {
  const app = await renderApp({ member: viewer });
  await app.pressControl('Filters');
  fireEvent(await screen.findByLabelText('Youngest age'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await screen.findByText('19');
  await app.pressControl('Show results');
  await app.waitForStoredText('"minAge":19');
  await app.restart();

  expect(await screen.findByRole('button', { name: '19+', selected: true })).toBeOnTheScreen();
});

test('resets the filters in one tap', async () => {
  const app = await renderApp({ member: viewer, stored: TOTTORI_FILTER });
  await app.pressControl('Reset');

  expect(await screen.findByRole('button', { name: 'Prefecture' })).not.toBeSelected();
});

test('starts an open member with "has children" on', async () => {
  await renderApp({ member: openMan });

  expect(await screen.findByRole('button', { name: 'Has children' })).toBeSelected();
});

test('offers to widen filters that match no one', async () => {
  const searchFilters = { minAge: 98, prefectures: ['tottori'] };
  const app = await renderApp({ member: viewer, stored: { searchFilters } });
  await app.waitForText('No one matches; widen filters.');
  await app.pressControl('Widen filters');

  expect(await screen.findByRole('button', { name: 'Show results' })).toBeOnTheScreen();
});

test('loads the results on Retry after an error', async () => {
  let endFault;
  const app = await renderApp({
    member: viewer,
    stored: TOTTORI_FILTER,
    faults: ({ failOperation }) => (endFault = failOperation('searchMembers', 'readRateLimited')),
  });
  await app.waitForText(/1,200 pages an hour/);
  endFault();
  await app.pressControl('Retry');

  expect(await screen.findByText(createNamePattern(father))).toBeOnTheScreen();
});

test('shows the cached cards, marked offline and with Like disabled, on an offline start', async () => {
  const app = await renderApp({ member: viewer, stored: TOTTORI_FILTER });
  await app.waitForStoredText(father.nickname);
  await app.goOffline();
  await app.restart();

  expect(await screen.findByRole('button', { name: `Like ${father.nickname}` })).toBeDisabled();
  expect(screen.getByText(/^Offline · saved copy/)).toBeOnTheScreen();
});
