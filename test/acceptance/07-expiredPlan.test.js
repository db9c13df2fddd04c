import { screen } from '@testing-library/react-native';
import { createMatchedMembers, renderChat } from '../support/app/chatSteps.js';
import { fixtures } from '../support/app/index.js';

test('acceptance 7: a subscription whose endsAt is in the past locks sending, even while still marked active', async () => {
  const { woman, man } = await createMatchedMembers({ man: { plan: 'm1' } });
  const endsAt = new Date('2026-01-31T15:30:00Z');
  await fixtures.writeDocument(`subscriptions/${man.uid}`, { active: true, endsAt });

  const app = await renderChat(man, woman);

  await app.waitForText('Your membership ended on 1 February 2026.');
  expect(screen.getByRole('button', { name: 'Upgrade to message' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a plan that ends while the chat is open locks it, with no write on the server', async () => {
  const { woman, man } = await createMatchedMembers({ man: { plan: 'm1' } });
  await renderChat(man, woman);
  await screen.findByLabelText('Message');

  await fixtures.writeDocument(`subscriptions/${man.uid}`, { endsAt: new Date(Date.now() + 1500) });

  await screen.findByRole('button', { name: 'Upgrade to message' });
  expect(screen.queryByLabelText('Message')).toBeNull();
});
