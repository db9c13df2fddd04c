import { screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';
import { openMemberPage } from '../../../test/support/moderationSteps.js';

let moderator;

beforeAll(async () => {
  moderator = await fixtures.createModerator();
});

const readUser = ({ uid }) => fixtures.readDocument(`users/${uid}`);

async function openPageOf(member, query = member.email) {
  const app = await renderApp({ member: moderator });
  await openMemberPage(app, query, new RegExp(`^${member.nickname}`));
  return app;
}

test('takes down a photo, clears one text and revokes the ID approval', async () => {
  const profile = { intro: 'Call 090-1234-5678', occupation: 'Baker' };
  const member = await fixtures.createMember({ profile });
  const app = await openPageOf(member, ` ${member.nickname.toUpperCase()} `);
  await app.waitForText(profile.intro);

  await app.pressControl('Take down photo 1');
  await app.pressControl('The photo shows a child');
  await app.waitForText('Rejected');
  await app.waitForTextToDisappear('Take down this photo?');
  await app.pressControl('Clear: Self-introduction');
  await app.pressControl('Spam or solicitation');
  await app.waitForText('Text cleared');
  await app.pressControl('Revoke ID approval');
  await app.pressControl('The selfie does not match the ID');
  await app.waitForText('ID rejected');

  expect(await fixtures.readDocument(`profiles/${member.uid}`)).toMatchObject({
    intro: '',
    occupation: 'Baker',
  });
  expect(screen.getByText('Profile text cleared')).toBeOnTheScreen();
});

test('suspends, reinstates and removes a member', async () => {
  const member = await fixtures.createMember();
  const app = await openPageOf(member);

  await app.pressControl('Suspend');
  await app.pressControl('Harassment of other members');
  await app.waitForText(`${member.nickname} is suspended`);
  await app.pressControl('Reinstate');
  await app.pressControl('Lift suspension');
  await app.waitForText(`${member.nickname} is reinstated`);
  await app.pressControl('Remove');
  await app.pressControl('False profile details');
  await app.waitForText(`${member.nickname} was removed`);

  expect(await readUser(member)).toMatchObject({ status: 'removed' });
  expect(screen.queryByRole('button', { name: 'Reinstate' })).toBeNull();
});

test('grants the role, lists that in the audit log, and revokes it', async () => {
  const member = await fixtures.createMember();
  const app = await openPageOf(member);

  await app.pressControl('Make a moderator');
  await app.pressControl('Grant the role');
  await app.waitForText(`${member.nickname} is now a moderator`);
  await app.pressControl('Revoke moderator role');
  await app.pressControl('Revoke the role');
  await app.waitForText(`${member.nickname} is no longer a moderator`);
  expect(await readUser(member)).toMatchObject({ role: 'member' });

  // Other tests add entries all the time; a future date keeps this one on the first page.
  const entries = await fixtures.listDocuments('auditLog', 'targetId', member.uid);
  const { id } = entries.find(({ action }) => action === 'grantModerator');
  await fixtures.writeDocument(`auditLog/${id}`, { createdAt: new Date(Date.now() + 60_000) });
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('Audit log');
  await app.waitForText(new RegExp(`^Member: ${member.nickname}\\s.*${moderator.nickname}$`));
});

test('says that the account no longer exists when its member has deleted it', async () => {
  const member = await fixtures.createMember();
  const app = await openPageOf(member);
  await app.pressControl('Back');
  await fixtures.callOperation(member, 'eraseMemberData');

  await app.pressControl(new RegExp(`^${member.nickname}`));

  await app.waitForText('This account no longer exists');
  expect(screen.queryByRole('button', { name: 'Suspend' })).toBeNull();
});

test('offers no action on the moderator’s own account', async () => {
  const app = await openPageOf(moderator);

  await app.waitForText(app.t('moderation.member.ownAccount'));
  expect(screen.queryByText('Revoke moderator role')).toBeNull();
});

test('opens a working console when the role is granted, and leaves it when revoked', async () => {
  const member = await fixtures.createMember();
  const app = await renderApp({ member });
  await app.waitForText('Communities');
  const setRole = (isModerator) =>
    fixtures.callAsModerator('setModeratorRole', { memberId: member.uid, isModerator });

  await setRole(true);
  await app.waitForText(/^(Must match the ID|No IDs to check)$/);
  await setRole(false);

  await app.waitForText('Communities');
  expect(screen.queryByText('Moderation')).toBeNull();
});
