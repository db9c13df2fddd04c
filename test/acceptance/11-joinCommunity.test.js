import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fixtures, renderApp } from '../support/app/index.js';

test('acceptance 11: raises the count of "Child dates OK" by 1 and lists the member who joined', async () => {
  const member = await fixtures.createMember({ nickname: `Aoi${Date.now() % 1e6}` });
  const app = await renderApp({ member });
  await app.pressControl('Communities');
  await app.pressControl('Children');
  await app.pressControl('Child dates OK');
  const releaseRequests = app.holdOperation('joinCommunity');
  const readDisplayedCount = () =>
    Number(/\d+/.exec(screen.getByText(/^Children · /).props.children)?.[0] ?? 0);
  await screen.findByText('Members');
  const joinButton = await screen.findByRole('button', { name: 'Join' });

  // No await between these two, or a refetch could bring in another test's join.
  const initialCount = readDisplayedCount();
  fireEvent.press(joinButton);

  await screen.findByRole('button', { name: 'Joined' });
  expect(readDisplayedCount()).toBe(initialCount + 1);
  releaseRequests();
  expect(await screen.findByText(new RegExp(`^${member.nickname}, `))).toBeOnTheScreen();
  expect(screen.getByText('You')).toBeOnTheScreen();
  expect(readDisplayedCount()).toBeGreaterThan(initialCount);
  expect(await fixtures.listDocuments('communityMemberships', 'userId', member.uid)).toMatchObject([
    { communityId: 'child-dates-ok' },
  ]);
  // Parallel tests can join too, so the stored count is compared with the stored memberships.
  await waitFor(async () => {
    const { memberCount } = await fixtures.readDocument('communities/child-dates-ok');
    expect(
      await fixtures.listDocuments('communityMemberships', 'communityId', 'child-dates-ok'),
    ).toHaveLength(memberCount);
  });
});
