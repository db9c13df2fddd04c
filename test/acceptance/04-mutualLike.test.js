import { screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../support/app/index.js';

async function listMatchPushes(member) {
  return (await fixtures.listPushes(member)).filter(({ type }) => type === 'match');
}

test('acceptance 4: liking back puts the match in both chat lists and pushes to both', async () => {
  const [sender, recipient] = await Promise.all([
    fixtures.createMember({ gender: 'male' }),
    fixtures.createMember(),
  ]);
  await fixtures.sendLike(sender, recipient);

  const recipientApp = await renderApp({ member: recipient });
  await recipientApp.pressControl('Likes');
  await recipientApp.pressControl(`Like ${sender.nickname} back`);
  await recipientApp.waitForText('You matched!');
  await recipientApp.pressControl('Later');
  await recipientApp.pressControl('Chats');
  expect(await screen.findByText(sender.nickname)).toBeOnTheScreen();

  const senderApp = await renderApp({ member: sender });
  await senderApp.pressControl('Chats');
  expect(await screen.findByText(recipient.nickname)).toBeOnTheScreen();

  expect(await listMatchPushes(sender)).toHaveLength(1);
  expect(await listMatchPushes(recipient)).toHaveLength(1);
});
