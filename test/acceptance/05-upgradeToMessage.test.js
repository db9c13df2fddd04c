import { screen } from '@testing-library/react-native';
import { createMatchedMembers, renderChat } from '../support/app/chatSteps.js';
import { fixtures } from '../support/app/index.js';

test('acceptance 5: a man without a subscription reads incoming messages, with Upgrade in place of the send box', async () => {
  const { woman, man } = await createMatchedMembers();
  const app = await renderChat(man, woman);
  await screen.findByRole('button', { name: 'Upgrade to message' });

  await fixtures.sendMessage(woman, man, 'Nice to meet you');

  await app.waitForText('Nice to meet you');
  expect(screen.queryByLabelText('Message')).toBeNull();
});
