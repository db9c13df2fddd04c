import { screen } from '@testing-library/react-native';
import { applyActionCode } from 'firebase/auth';
import { fixtures, renderApp } from '../../../test/support/app/index.js';
import { createUniqueEmail } from '../../../test/support/signUpSteps.js';

async function openSetting(rowTitle) {
  const member = await fixtures.createMember();
  const app = await renderApp({
    member,
    faults: ({ holdOperation }) => holdOperation('searchMembers'),
  });
  await app.pressControl('Me');
  await app.pressControl('Settings');
  await app.pressControl(rowTitle);
  return { app, member };
}

test('changes the e-mail address only when the link is opened', async () => {
  const newEmail = createUniqueEmail();
  const { app, member } = await openSetting('Change e-mail');
  await app.fillField('New e-mail address', newEmail);
  await app.fillField('Current password', member.password);

  await app.pressControl('Send the link');
  await app.waitForText('Check your inbox');
  expect(await fixtures.findAuthUser(newEmail)).toBeNull();

  const [{ oobCode }] = await fixtures.listEmailLinks(member.email);
  await applyActionCode(app.getServices().apiClient.auth, oobCode);
  expect(await fixtures.findAuthUser(newEmail)).toMatchObject({ uid: member.uid });
});

test('refuses the current address as the new one', async () => {
  const { app, member } = await openSetting('Change e-mail');
  await app.fillField('New e-mail address', member.email.toUpperCase());

  await app.pressControl('Send the link');

  await app.waitForText('This is already your e-mail address.');
});

test('changes the password', async () => {
  const { app, member } = await openSetting('Change password');
  await app.fillField('Current password', member.password);
  await app.fillField('New password', 'a-new-password');

  await app.pressControl('Change password');
  await app.waitForText('Password changed');

  await renderApp({ member: { email: member.email, password: 'a-new-password' } });
  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

test('names a wrong current password and keeps the new one', async () => {
  const { app } = await openSetting('Change password');
  await app.fillField('Current password', 'not-the-password');
  await app.fillField('New password', 'a-new-password');

  await app.pressControl('Change password');

  await app.waitForText('This is not your current password.');
  expect(screen.getByDisplayValue('a-new-password')).toBeOnTheScreen();
});
