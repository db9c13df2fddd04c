import { screen, waitFor } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

const SEARCH_LABEL = 'Search communities';

async function openCommunities(memberOptions) {
  const member = await fixtures.createMember(memberOptions);
  const app = await renderApp({ member });
  await app.pressControl('Communities');
  await screen.findAllByRole('button', { name: /^Join / });
  return { app, member };
}

const findButton = (name) => screen.findByRole('button', { name });

function expectStoredUser(member, expectedFields) {
  return waitFor(async () =>
    expect(await fixtures.readDocument(`users/${member.uid}`)).toMatchObject(expectedFields),
  );
}

test('searches the saved catalog after an offline restart, with joining disabled', async () => {
  const { app } = await openCommunities();
  await app.waitForStoredText('family-camping');
  await app.goOffline();
  await app.restart();
  await app.pressControl('Communities');

  for (const query of ['ｷｬﾝﾌﾟ', 'きゃんぷ', 'キャンプ', ' CAMPING ']) {
    await app.fillField(SEARCH_LABEL, 'zzzz');
    await app.waitForText('No communities found');
    await app.fillField(SEARCH_LABEL, query);
    await app.waitForText('1 community found');
    expect(await findButton('Join Family camping')).toBeDisabled();
  }
});

test('joins once on a double tap and keeps the card in For you until it is ranked again', async () => {
  const { app, member } = await openCommunities({ profile: { intro: 'I love karaoke.' } });
  const releaseRequests = app.holdOperation('joinCommunity');

  await app.pressControl('Join Karaoke');
  await app.pressControl('Leave Karaoke');

  expect(screen.queryByText('Leave “Karaoke”?')).toBeNull();
  await app.pressControl('For you');
  await app.waitForTextToDisappear('Karaoke');
  releaseRequests();
  await expectStoredUser(member, { communityIds: ['karaoke'] });
});

test('rolls back a refused join and says why', async () => {
  const { app } = await openCommunities();
  app.failOperation('joinCommunity', 'communityLimitReached');
  await app.fillField(SEARCH_LABEL, 'fishing');

  await app.pressControl('Join Gone fishing');

  await app.waitForText(
    'We couldn’t add you to “Gone fishing”. You can join up to 100 communities.',
  );
  expect(await findButton('Join Gone fishing')).toBeEnabled();
  expect(screen.getByRole('tab', { name: 'Joined · 0' })).toBeOnTheScreen();
});

test('leaves after a confirmation and shows the empty Joined tab', async () => {
  const { app, member } = await openCommunities({ communityIds: ['yoga'] });
  await app.pressControl('Joined · 1');
  await app.pressControl('Yoga and stretching');

  await app.pressControl('Joined');
  await app.pressControl('Leave');
  await app.pressControl('Back');

  await app.waitForText('No communities joined.');
  await expectStoredUser(member, { communityIds: [] });
});

test('pins three communities and refuses a fourth', async () => {
  const { app, member } = await openCommunities({
    communityIds: ['baking', 'cycling', 'hiking', 'photography'],
  });
  await app.pressControl('Joined · 4');

  for (const name of ['Hiking', 'Baking', 'Cycling']) {
    await app.pressControl(`Pin ${name}`);
    await findButton(`Unpin ${name}`);
  }
  await expectStoredUser(member, { pinnedCommunityIds: ['hiking', 'baking', 'cycling'] });
  await app.pressControl('Pin Photography');

  await app.waitForText('You can pin up to 3. Unpin one first.');
});

test('opens a member of the same gender from the list, with no Like button', async () => {
  const nickname = `Mika${Date.now() % 1e6}`;
  await fixtures.createMember({ nickname, communityIds: ['seaside'] });
  const { app } = await openCommunities({ communityIds: ['seaside'] });
  await app.pressControl('Joined · 1');
  await app.pressControl('By the sea');

  const memberRow = await findButton(new RegExp(`^${nickname}, `));
  expect(memberRow).toHaveTextContent(/1 shared/);
  await app.pressControl(new RegExp(`^${nickname}, `));

  await app.waitForTextToDisappear('Members');
  expect(await findButton('By the sea')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Like\b/ })).toBeNull();
});

test('opens Search filtered by the community', async () => {
  const { app } = await openCommunities({ communityIds: ['train-journeys'] });
  await app.pressControl('Joined · 1');
  await app.pressControl('Train journeys');

  await app.pressControl('Find matches');

  expect(await screen.findByRole('tab', { name: 'Search', selected: true })).toBeOnTheScreen();
  await app.waitForText('Train journeys');
});

test('suggests communities during sign-up and continues with the joined one', async () => {
  const member = await fixtures.createMember({ onboardingStep: 'communities', idStatus: 'none' });
  const app = await renderApp({ member });
  await findButton('Skip for now');

  await app.pressControl('Join Single mothers');
  await expectStoredUser(member, { communityIds: ['single-mothers'] });
  await app.pressControl('Continue · 1 joined');

  await expectStoredUser(member, { onboardingStep: 'verification' });
});
