import { screen } from '@testing-library/react-native';
import { fixtures, readStoredText, renderApp } from '../../../test/support/app/index.js';
import { confirmDeletion } from '../../../test/support/settingsSteps.js';
import { submitSignIn } from '../../../test/support/signUpSteps.js';

const reason = { code: 'harassment', note: 'Repeated insults' };

function sanctionMember(operation, member) {
  return fixtures.callAsModerator(operation, { memberId: member.uid, reason });
}

test('replaces the app with the reason while the member is suspended', async () => {
  const member = await fixtures.createMember();
  const app = await renderApp({ member });
  await screen.findByRole('tab', { name: 'Search' });

  await sanctionMember('suspendMember', member);
  await app.waitForText('Harassment of other members\nRepeated insults');
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();

  await fixtures.callAsModerator('reinstateMember', { memberId: member.uid });
  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

test('lets a suspended member read their chats but not send', async () => {
  const [member, partner] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ gender: 'male' }),
  ]);
  await fixtures.createMatch(member, partner);
  await fixtures.sendMessage(member, partner, 'Good morning');
  await sanctionMember('suspendMember', member);
  const app = await renderApp({ member });

  await app.pressControl('Read your chats');
  await app.pressControl(new RegExp(partner.nickname));

  await app.waitForText(app.t('chat.safetyNote'));
  await app.waitForText('Good morning');
  expect(screen.queryByRole('button', { name: 'Send' })).not.toBeOnTheScreen();
});

test('lets a suspended member delete the account', async () => {
  const member = await fixtures.createMember({ gender: 'male' });
  await sanctionMember('suspendMember', member);
  const app = await renderApp({ member });

  await app.pressControl('Delete account');
  await confirmDeletion(app, member);

  await app.waitForText('Your account is deleted');
  expect(await fixtures.readDocument(`users/${member.uid}`)).toBeNull();
});

test('signs a removed member out at once and refuses the next sign-in', async () => {
  const member = await fixtures.createMember();
  const app = await renderApp({ member });
  await app.waitForStoredText(member.nickname);

  await sanctionMember('removeMember', member);
  await app.waitForText('Account unavailable');
  await app.pressControl('OK');
  await submitSignIn(app, member);

  await app.waitForText(app.t('errors.accountUnavailable'));
  expect(await readStoredText()).not.toContain(member.nickname);
});
