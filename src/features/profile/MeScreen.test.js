import { screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

async function openMe(memberOptions) {
  const member = await fixtures.createMember(memberOptions);
  const app = await renderApp({ member });
  await app.pressControl('Me');
  await app.waitForText(/% complete$/);
  return { member, app };
}

test('raises completeness after the suggested next step', async () => {
  const { app } = await openMe({ profile: {} });
  await app.waitForText('Profile 40% complete');
  await app.pressControl('Next: introduce yourself');
  await app.fillField('Self-introduction', 'Hello');
  await app.pressControl('Save');

  expect(await screen.findByText('Profile 60% complete')).toBeVisible();
  expect(screen.getByText('Next: join a community')).toBeVisible();
});

test('shows a woman her photo and ID states and no Membership row', async () => {
  await openMe({ photoReview: 'pending', idStatus: 'none' });

  expect(screen.getByText('1 in review')).toBeVisible();
  expect(screen.getByText('Verify to send likes and messages')).toBeVisible();
  expect(screen.queryByText('Membership')).toBeNull();
});

test('shows a man when his membership ends', async () => {
  await openMe({ gender: 'male', plan: 'm1' });

  expect(await screen.findByText(/^Active until \d+ \w+ \d{4}$/)).toBeVisible();
});

test('saves free time and summarizes it on its row', async () => {
  const { member, app } = await openMe({ profile: { freeTimeSlots: ['sat-morning'] } });
  await app.pressControl('Free time');
  await app.pressControl('Saturday morning');
  await app.pressControl('Sunday afternoon');
  await app.pressControl('Weekday evenings');
  await app.pressControl('Save');
  await app.waitForText(/% complete$/);

  expect(screen.getByText('Weekday evenings, Sunday afternoon')).toBeVisible();
  expect((await fixtures.readDocument(`profiles/${member.uid}`)).freeTimeSlots).toHaveLength(6);
});

test('marks the profile as private after visibility is changed in Settings', async () => {
  const { member, app } = await openMe();
  await app.pressControl('Settings');
  await app.pressControl('Profile visibility');
  await app.pressControl('Private');
  await app.waitForText('Privacy updated');
  await app.pressControl('Back');

  expect(await screen.findByText('Private')).toBeVisible();
  expect((await fixtures.readDocument(`users/${member.uid}`)).visibility).toBe('private');
});

test('previews the placeholder while no photo is approved', async () => {
  const { app } = await openMe({ photoReview: 'pending' });
  await app.pressControl('Preview');

  expect(await screen.findByText('No photo yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
});
