import { screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../support/app/index.js';

test('acceptance 3: Like without an approved ID prompts to verify and stores no like', async () => {
  const [viewer, candidate] = await Promise.all([
    fixtures.createMember({ idStatus: 'none' }),
    fixtures.createMember({ gender: 'male', prefecture: 'saga' }),
  ]);
  const stored = { searchFilters: { prefectures: ['saga'] } };
  const app = await renderApp({ member: viewer, stored });

  await app.pressControl(new RegExp(`^${candidate.nickname}, `));
  await app.pressControl('Like');

  expect(await screen.findByText(app.t('verification.prompt.none.title'))).toBeOnTheScreen();
  expect(await fixtures.listDocuments('likes', 'fromId', viewer.uid)).toEqual([]);
});
