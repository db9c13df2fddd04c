import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

const SHIMANE_FILTER = { searchFilters: { prefectures: ['shimane'] } };

function createPair(options) {
  return Promise.all([
    fixtures.createMember(options),
    fixtures.createMember({ gender: 'male', prefecture: 'shimane', ...options }),
  ]);
}

test('shows a like before the server has responded', async () => {
  const [viewer, candidate] = await createPair();
  const app = await renderApp({ member: viewer, stored: SHIMANE_FILTER });
  app.holdOperation('createLike');
  await app.pressControl(`Like ${candidate.nickname}`);

  expect(await screen.findByLabelText(`Liked ${candidate.nickname}`)).toBeDisabled();
});

test('lists a sent like and counts it against the day', async () => {
  const [viewer, candidate] = await createPair();
  const app = await renderApp({ member: viewer, stored: SHIMANE_FILTER });
  await app.pressControl(`Like ${candidate.nickname}`);
  await app.waitForText('Like sent · 29 left today');
  await app.pressControl('Likes');
  await app.pressControl('Sent');

  expect(await screen.findByText(new RegExp(`^${candidate.nickname}, `))).toBeOnTheScreen();
  expect(await screen.findByText('29 of 30 likes left today')).toBeOnTheScreen();
});

test('reverts a like past the daily limit and names the limit', async () => {
  const [viewer, candidate] = await createPair();
  const app = await renderApp({ member: viewer, stored: SHIMANE_FILTER });
  app.failOperation('createLike', 'likeLimitReached');
  await app.pressControl(`Like ${candidate.nickname}`);
  await app.waitForText(/today’s 30 likes/);
  await app.pressControl('OK');

  expect(await screen.findByLabelText(`Like ${candidate.nickname}`)).toBeEnabled();
});

test('skips a received like without notifying the sender', async () => {
  const [viewer, sender] = await createPair();
  await fixtures.sendLike(sender, viewer);
  const pushesBeforeSkip = await fixtures.listPushes(sender);
  const app = await renderApp({ member: viewer });
  await app.pressControl('Likes');
  await app.pressControl(`Skip ${sender.nickname}`);
  await app.waitForText('No likes yet');

  expect(await fixtures.listPushes(sender)).toEqual(pushesBeforeSkip);
});

test('counts received likes on the tab', async () => {
  const [viewer, sender] = await createPair();
  await fixtures.sendLike(sender, viewer);
  await renderApp({ member: viewer });

  expect(
    await screen.findByRole('tab', { name: 'Likes', value: { text: '1 new' } }),
  ).toBeOnTheScreen();
});

test('recounts the received likes on pull-to-refresh', async () => {
  const [viewer, sender] = await createPair();
  await fixtures.sendLike(sender, viewer);
  const app = await renderApp({ member: viewer });
  await app.pressControl('Likes');
  await app.waitForText('Received · 1');
  await app.waitForText(new RegExp(`^${sender.nickname}, `));
  await fixtures.callOperation(sender, 'blockMember', { memberId: viewer.uid });

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByText('Received')).toBeOnTheScreen();
});

test('names the shared community and free time in the match dialog', async () => {
  const [viewer, sender] = await createPair({
    communityIds: ['child-dates-ok'],
    profile: { freeTimeSlots: ['sun-afternoon'] },
  });
  await fixtures.sendLike(sender, viewer);
  const app = await renderApp({ member: viewer });
  await app.pressControl('Likes');
  await app.pressControl(`Like ${sender.nickname} back`);

  expect(await screen.findByText('Both in Child dates OK')).toBeOnTheScreen();
  expect(screen.getByText('Both free: Sunday afternoon')).toBeOnTheScreen();
});
