import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMatchedMembers, openChat } from '../../../test/support/app/chatSteps.js';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

const WITH_PLAN = { man: { plan: 'm1' } };

async function renderChats(member) {
  const app = await renderApp({ member });
  await app.pressControl('Chats');
  return app;
}

const getBadgeText = () => screen.getByRole('tab', { name: 'Chats' }).props.accessibilityValue.text;

test('a member without matches is led to Search', async () => {
  const app = await renderChats(await fixtures.createMember());
  await app.waitForText('Send likes to start matching.');

  await app.pressControl('Find people');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

test('a new match becomes a conversation with a masked preview, an unread count and a badge', async () => {
  const { woman, man } = await createMatchedMembers(WITH_PLAN);
  await renderChats(woman);
  await screen.findByLabelText('Kenji, new match');

  await fixtures.sendMessage(man, woman, 'Hello');
  await fixtures.sendMessage(man, woman, 'Write to kenji@example.com');

  await screen.findByLabelText(/^Kenji · 2 unread · Write to \(hidden\) · /);
  await waitFor(() => expect(getBadgeText()).toBe('2 new'));
  expect(screen.queryByLabelText('Kenji, new match')).toBeNull();
});

test('the chat and the badge go when the sender of an unread message deletes the account', async () => {
  const { woman, man } = await createMatchedMembers(WITH_PLAN);
  await fixtures.sendMessage(man, woman, 'Hello');
  const app = await renderChats(woman);
  await waitFor(() => expect(getBadgeText()).toBe('1 new'));

  await fixtures.callOperation(man, 'eraseMemberData');

  await app.waitForText('Send likes to start matching.');
  await waitFor(() => expect(getBadgeText()).toBeUndefined());
});

test('conversations load 20 at a time, newest first', async () => {
  const member = await fixtures.createMember();
  await Promise.all(
    Array.from({ length: 22 }, (_, index) => {
      const partnerId = `partner${index}`;
      const updatedAt = new Date(Date.now() - index * 60_000);
      return fixtures.writeDocument(`chatSummaries/${member.uid}_${partnerId}`, {
        ownerId: member.uid,
        partnerId,
        matchId: `${member.uid}_${partnerId}`,
        partnerNickname: `Partner ${index + 1}`,
        state: 'active',
        hasMessages: true,
        lastMessage: { body: 'Hello', senderId: partnerId, sentAt: updatedAt },
        unreadCount: 0,
        updatedAt,
      });
    }),
  );
  const app = await renderChats(member);

  fireEvent(await screen.findByText('Partner 20'), 'endReached');

  await app.waitForText('Partner 22');
  expect(screen.getAllByText(/^Partner \d+$/)).toHaveLength(22);
});

test('a cold start offline shows the saved chats and messages, marked offline', async () => {
  const { woman, man } = await createMatchedMembers(WITH_PLAN);
  await fixtures.sendMessage(woman, man, 'Saved for later');
  const app = await renderApp({ member: man });
  await openChat(app, woman);
  await screen.findByLabelText('Message');
  await app.waitForStoredText('"deliveryStatus":"delivered"');
  await app.waitForStoredText('"plan":"m1"');

  await app.goOffline();
  await app.restart();
  await openChat(app, woman);

  await app.waitForText('Saved for later');
  await app.waitForText(/^Offline · saved copy/);
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

test('a suspended member can read chats, with no composer and no menu', async () => {
  const { woman, man } = await createMatchedMembers(WITH_PLAN);
  await fixtures.sendMessage(man, woman, 'Still readable');
  await fixtures.callAsModerator('suspendMember', {
    memberId: woman.uid,
    reason: { code: 'spam', note: null },
  });
  const app = await renderApp({ member: woman });

  await app.pressControl(/chats/i);
  await app.pressControl(/^Kenji · /);

  await app.waitForText('You can’t send messages while your account is suspended.');
  await app.waitForText('Still readable');
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.queryByLabelText('More options')).toBeNull();
});
