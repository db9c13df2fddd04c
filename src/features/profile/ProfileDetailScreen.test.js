import { screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

const MOTHER_PROFILE = {
  intro: 'Picnics and picture books.',
  heightCm: 160,
  occupation: 'Nurse',
  marriageIntent: 'someday',
  childrenCount: 3,
  childrenAges: [8, 4, 0],
  livesWithChildren: false,
  childPersonality: 'Curious',
  childSupport: 'receives',
  pastMarriageLessons: 'Talk early',
  partnerHopes: 'Kindness',
  freeTimeSlots: ['mon-morning', 'sun-afternoon'],
};
const CARD_NAME = /^Aoi, \d+$/;

/** Starts the app of a viewer whose Likes tab lists the mother. */
async function startWithReceivedLike({ motherOptions, viewerOptions } = {}) {
  const [mother, viewer] = await Promise.all([
    fixtures.createMember({ nickname: 'Aoi', profile: MOTHER_PROFILE, ...motherOptions }),
    fixtures.createMember({ gender: 'male', ...viewerOptions }),
  ]);
  await fixtures.sendLike(mother, viewer);
  const app = await renderApp({ member: viewer });
  await app.pressControl('Likes');
  await app.waitForText(CARD_NAME);
  return { mother, viewer, app };
}

async function openProfile(options) {
  const session = await startWithReceivedLike(options);
  await session.app.pressControl(CARD_NAME);
  await session.app.waitForText('Family');
  return session;
}

test('opens from the cached card before the server responds', async () => {
  const { app } = await startWithReceivedLike();
  const releaseRequests = app.holdOperation('getMemberProfile');
  await app.pressControl(CARD_NAME);

  expect(await screen.findByText('Tokyo · Nurse')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Like back' })).toBeEnabled();
  releaseRequests();
  expect(await screen.findByText('Tokyo · Nurse · 160 cm')).toBeVisible();
});

test('shows every filled field, and no free time before a match', async () => {
  await openProfile({ viewerOptions: { profile: { freeTimeSlots: ['sun-afternoon'] } } });

  for (const text of ['ID verified', 'Active today', 'Hopes to marry', MOTHER_PROFILE.intro]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  for (const label of [
    'Children: 3',
    'Ages: 8, 4 and 0',
    'Living: Apart',
    'Child support: Receives',
    'Personalities: Curious',
    'What a past marriage taught me: Talk early',
    'Hopes and a message for a partner: Kindness',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
  expect(screen.queryByText(/Both free/)).toBeNull();
});

test('locks child details for a viewer without an approved ID and says why', async () => {
  await openProfile({ viewerOptions: { idStatus: 'none' } });

  expect(screen.getByLabelText('Ages: Needs a verified ID')).toBeVisible();
  expect(screen.getByText('Verify my ID')).toBeVisible();
  expect(screen.queryByText('Curious')).toBeNull();
});

test('reveals matches-only details and shared free time after liking back', async () => {
  const { mother, app } = await startWithReceivedLike({
    viewerOptions: { profile: { freeTimeSlots: ['sun-afternoon', 'sun-evening'] } },
  });
  await fixtures.callOperation(mother, 'updatePrivacySettings', {
    childDetailsAudience: 'matches',
  });
  await app.pressControl(CARD_NAME);
  await screen.findByLabelText('Personalities: For matches only');
  await app.pressControl('Like back');
  await app.waitForText('You matched!');
  await app.pressControl('Later');

  expect(await screen.findByLabelText('Personalities: Curious')).toBeVisible();
  expect(screen.getByText('Both free: Sunday afternoon')).toBeVisible();
});

test('opens the pressed photo full screen', async () => {
  const { app } = await openProfile({ motherOptions: { photoCount: 2 } });
  await app.pressControl('Photo 2 of 2');
  expect(await screen.findByText('2 / 2')).toBeVisible();

  await app.pressControl('Close');
  await app.waitForTextToDisappear('2 / 2');
});

test('replaces a cached profile with the gone state and drops its card', async () => {
  const { mother, viewer, app } = await openProfile();
  await app.pressControl('Back');
  await fixtures.callOperation(mother, 'blockMember', { memberId: viewer.uid });
  await app.pressControl(CARD_NAME);
  await app.waitForText('This profile is no longer available');
  await app.goOffline();
  await app.pressControl('Go back');

  expect(await screen.findByText('No likes yet')).toBeVisible();
});

test('keeps the card when loading fails and completes the profile on retry', async () => {
  const { app } = await startWithReceivedLike();
  const endFailure = app.failOperation('getMemberProfile', 'readRateLimited');
  await app.pressControl(CARD_NAME);
  await app.waitForText(app.t('errors.readRateLimited'));
  expect(screen.getByText('Tokyo · Nurse')).toBeVisible();

  endFailure();
  await app.pressControl('Retry');
  expect(await screen.findByText(MOTHER_PROFILE.intro)).toBeVisible();
});

test('shows a saved profile offline with Like disabled', async () => {
  const { app } = await openProfile();
  await app.pressControl('Back');
  await app.goOffline();
  await app.pressControl(CARD_NAME);

  expect(await screen.findByText(MOTHER_PROFILE.intro)).toBeVisible();
  expect(screen.getByText(/^Offline · saved copy/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Like back' })).toBeDisabled();
});

test('confirms a report that also blocks, then leaves the profile', async () => {
  const { mother, app } = await openProfile();
  await app.pressControl('More options');
  await app.pressControl('Report');
  await app.pressControl('Fake profile');
  await app.pressControl(/^Also block/);
  await app.pressControl(app.t('safety.report.submit'));
  await app.waitForText(app.t('safety.report.sentTitle'));
  await app.pressControl('Done');
  await app.waitForText('No likes yet');

  expect(await fixtures.listDocuments('reports', 'targetId', mother.uid)).toMatchObject([
    { reason: 'fake' },
  ]);
});
