import { screen, within } from '@testing-library/react-native';
import { fixtures, renderApp } from '../support/app/index.js';

test('acceptance 8: shows a blank child-support field to another member as a dash', async () => {
  const [mother, viewer] = await Promise.all([
    fixtures.createMember({ nickname: 'Aoi', profile: { childrenCount: 2, childSupport: null } }),
    fixtures.createMember({ gender: 'male' }),
  ]);
  await fixtures.sendLike(mother, viewer);
  const app = await renderApp({ member: viewer });

  await app.pressControl('Likes');
  await app.pressControl(/^Aoi, \d+$/);

  const childSupportRow = await screen.findByLabelText(/^Child support/);
  expect(within(childSupportRow).getByText('—')).toBeVisible();
  expect(screen.getByLabelText('Children: 2')).toBeVisible();
  expect(screen.getAllByText('—')).toHaveLength(6);
});
