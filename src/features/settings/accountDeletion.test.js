import { screen, waitFor } from '@testing-library/react-native';
import { unmountAndCleanUp } from '../../../test/support/app/cleanupTasks.js';
import { fixtures, readStoredText, renderApp } from '../../../test/support/app/index.js';
import { confirmDeletion, openAccountDeletion } from '../../../test/support/settingsSteps.js';
import { createUniqueEmail } from '../../../test/support/signUpSteps.js';
import { createAuthUser } from '../../api/auth.js';

async function renderDeletion(memberOptions) {
  const member = await fixtures.createMember(memberOptions);
  const app = await renderApp({ member });
  await openAccountDeletion(app);
  return { app, member };
}

const markAsDeleting = (member) =>
  fixtures.writeDocument(`users/${member.uid}`, { status: 'deleting' });

async function expectDeleted(app, member) {
  await app.waitForText('Your account is deleted');
  await app.pressControl('OK');
  await app.waitForText('Meet someone who welcomes your family');
  await waitFor(async () => expect(await fixtures.findAuthUser(member.email)).toBeNull());
}

async function renderInterruptedDeletion() {
  const member = await fixtures.createMember();
  const app = await renderApp({ member });
  const endFault = app.failOperation('eraseMemberData');
  await markAsDeleting(member);
  await app.waitForText('Deletion hasn’t finished yet');
  endFault();
  return { app, member };
}

test('says what is erased and when the paid time that is lost would end', async () => {
  const { app } = await renderDeletion({ gender: 'male', plan: 'm3' });

  await app.waitForText(/^Your membership runs until \d+ \w+ \d{4}$/);
  expect(screen.getByText(/paid time you have left is lost/)).toBeOnTheScreen();
  expect(screen.getByText('Your profile, photos and ID check')).toBeOnTheScreen();
  expect(screen.getByText(/open report about you keeps its evidence/)).toBeOnTheScreen();
});

test('keeps the account when the confirmation word or the password is wrong', async () => {
  const { app, member } = await renderDeletion();

  await confirmDeletion(app, { confirmationWord: 'yes', password: 'not-the-password' });
  await app.waitForText('Type DELETE in this box to confirm.');
  await app.fillField('Confirmation word', ' ｄｅｌｅｔｅ ');
  await app.pressControl('Delete my account');

  await app.waitForText('This is not your current password.');
  expect(await fixtures.readDocument(`users/${member.uid}`)).toMatchObject({ status: 'active' });
});

test('offers Retry on the form when the request did not reach the server', async () => {
  const { app, member } = await renderDeletion();
  const endFault = app.failOperation('eraseMemberData');
  await confirmDeletion(app, member);
  await screen.findByRole('button', { name: 'Retry' });

  endFault();
  await app.pressControl('Retry');

  await expectDeleted(app, member);
});

test('confirms the deletion when the response is lost', async () => {
  const { app, member } = await renderDeletion();
  app.dropOperationResponse('eraseMemberData');

  await confirmDeletion(app, member);

  await expectDeleted(app, member);
});

test('offers Retry for an interrupted deletion', async () => {
  const { app, member } = await renderInterruptedDeletion();

  await app.pressControl('Retry');

  await expectDeleted(app, member);
});

test('finishes an interrupted deletion by itself after a restart', async () => {
  const { app, member } = await renderInterruptedDeletion();

  await app.restart();

  await expectDeleted(app, member);
});

test('erases the phone’s data of an account that was deleted while the app was closed', async () => {
  const member = await fixtures.createMember();
  const app = await renderApp({ member });
  await app.waitForStoredText(member.nickname);
  await unmountAndCleanUp();

  await fixtures.callOperation(member, 'eraseMemberData');
  await app.restart();

  await app.waitForText('Meet someone who welcomes your family');
  expect(await readStoredText()).not.toContain(member.nickname);
});

test('deletes an Auth record that has no member yet', async () => {
  const credentials = { email: createUniqueEmail(), password: 'a-long-password' };
  const app = await renderApp();
  await createAuthUser(app.getServices().apiClient, credentials);
  await app.pressControl(app.t('onboarding.menu.open'));
  await app.pressControl(app.t('onboarding.menu.delete'));

  await confirmDeletion(app, credentials);

  await expectDeleted(app, credentials);
});

test('clears the badge and chat of a recipient whose sender deletes the account', async () => {
  const [sender, recipient] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ gender: 'male' }),
  ]);
  await fixtures.createMatch(sender, recipient);
  await fixtures.sendMessage(sender, recipient, 'Hello');
  const app = await renderApp({ member: recipient });
  await app.pressControl('Chats');
  await screen.findByRole('tab', { name: 'Chats', value: { text: '1 new' } });
  await app.waitForText('Hello');

  await fixtures.callOperation(sender, 'eraseMemberData');

  await app.waitForText(app.t('chat.emptyTitle'));
  await waitFor(() =>
    expect(screen.queryByRole('tab', { value: { text: /new/ } })).not.toBeOnTheScreen(),
  );
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});
