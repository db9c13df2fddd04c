import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import {
  createMatchedMembers,
  expectDeliveredMessages,
  listMessages,
  openChat,
  readChatSummary,
  renderChat,
  sendMessage,
} from '../../../test/support/app/chatSteps.js';
import { fixtures } from '../../../test/support/app/index.js';
import { writeMessageHistory } from '../../../test/support/writeMessageHistory.js';
import * as messagesApi from '../../api/messages.js';
import * as bubbleModule from './components/MessageBubble.js';

const WITH_PLAN = { man: { plan: 'm1' } };

function scrollList(row, offsetY) {
  fireEvent.scroll(row, {
    nativeEvent: {
      contentOffset: { x: 0, y: offsetY },
      contentSize: { width: 390, height: 6000 },
      layoutMeasurement: { width: 390, height: 2400 },
    },
  });
}

describe('composer', () => {
  test('an empty chat shows the safety note, and an opener from a shared community fills the draft', async () => {
    const communityIds = ['child-dates-ok'];
    const { woman, man } = await createMatchedMembers({
      woman: { communityIds },
      man: { communityIds },
    });
    const app = await renderChat(woman, man);
    await app.waitForText(/Never share your children’s photos/);

    await app.pressControl(/Child dates OK/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(/^Hello!.*Child dates OK/);
  });

  test('accepts 1 to 2,000 characters, and neither blank text nor Enter sends', async () => {
    const { woman, man, matchId } = await createMatchedMembers();
    const app = await renderChat(woman, man);

    await app.fillField('Message', ' \u3000\u200b\n');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    await app.fillField('Message', 'あ'.repeat(2001));
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    await app.waitForText('A message can have up to 2,000 characters.');
    await app.fillField('Message', 'とうきょう');
    fireEvent(screen.getByLabelText('Message'), 'submitEditing');
    await sendMessage(app, 'あ'.repeat(2000));

    await expectDeliveredMessages(matchId, ['あ'.repeat(2000)]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('keeps a draft for its own chat only, across a restart', async () => {
    const { woman, man } = await createMatchedMembers();
    const otherMan = await fixtures.createMember({ gender: 'male', nickname: 'Sho' });
    await fixtures.createMatch(woman, otherMan);
    const app = await renderChat(woman, man);
    await app.fillField('Message', 'Half a thought');

    await app.restart();
    await openChat(app, otherMan);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
    await app.pressControl('Back');
    await openChat(app, man);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('turns into the verify prompt when the ID approval is revoked', async () => {
    const { woman, man } = await createMatchedMembers();
    await renderChat(woman, man);
    await screen.findByLabelText('Message');

    await fixtures.writeDocument(`users/${woman.uid}`, { idStatus: 'none' });

    await screen.findByRole('button', { name: 'Verify your ID' });
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('turns into a notice when the partner closes the match, and the messages stay', async () => {
    const { woman, man, matchId } = await createMatchedMembers(WITH_PLAN);
    await fixtures.sendMessage(man, woman, 'Goodbye');
    const app = await renderChat(woman, man);
    await screen.findByLabelText('Message');

    await fixtures.callOperation(man, 'closeMatch', { matchId });

    await app.waitForText('This chat is closed. You can still read it.');
    await app.waitForText('Goodbye');
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('messages', () => {
  test('appear as sending before the server has answered', async () => {
    const { woman, man } = await createMatchedMembers();
    jest.spyOn(messagesApi, 'sendMessage').mockReturnValueOnce(new Promise(() => {}));
    const app = await renderChat(woman, man);

    await sendMessage(app, 'On its way');

    await app.waitForText('Sending…');
    expect(screen.getByLabelText('You: On its way')).toBeBusy();
  });

  test('show the locked state on permission-denied, and return when the listener recovers', async () => {
    const { woman, man } = await createMatchedMembers();
    await fixtures.sendMessage(woman, man, 'Back again');
    const subscribe = jest.spyOn(messagesApi, 'subscribeToMessages');
    subscribe.mockImplementation((...parameters) => {
      const onError = parameters.at(-1);
      const timer = setTimeout(() => onError({ code: 'permission-denied' }));
      return () => clearTimeout(timer);
    });
    const app = await renderChat(woman, man);
    await app.waitForText('This chat is locked');

    subscribe.mockRestore();

    await app.waitForText('Back again');
  });

  test('are delivered in order, and show Read once the partner has read them', async () => {
    const { woman, man, matchId } = await createMatchedMembers();
    const app = await renderChat(woman, man);
    for (const body of ['First', 'Second', 'Third']) await sendMessage(app, body);
    await expectDeliveredMessages(matchId, ['First', 'Second', 'Third']);
    expect(screen.queryByText(/^Read · /)).toBeNull();

    await fixtures.callOperation(man, 'markMessagesRead', { matchId });

    await app.waitForText(/^Read · \d\d:\d\d$/);
  });

  test('that arrive in the background stay unread until the app is active', async () => {
    const { woman, man } = await createMatchedMembers(WITH_PLAN);
    const app = await renderChat(woman, man);
    await screen.findByLabelText('Message');
    app.setAppState('background');

    await fixtures.sendMessage(man, woman, 'Are you there?');
    await app.waitForText('Are you there?');
    expect(await readChatSummary(woman, man)).toMatchObject({ unreadCount: 1 });
    app.setAppState('active');

    await waitFor(async () => expect((await readChatSummary(woman, man)).unreadCount).toBe(0));
  });

  test('with a phone number are masked for the sender too, with the reason', async () => {
    const { woman, man } = await createMatchedMembers();
    const app = await renderChat(woman, man);

    await sendMessage(app, 'Call me on 090-1234-5678');

    await app.waitForText('You can swap contacts after 10 messages each.');
    expect(screen.getByLabelText('You: Call me on (hidden)')).toBeOnTheScreen();
    expect(screen.queryByText(/090/)).toBeNull();
  });

  test('that the server rejected say why', async () => {
    const members = await createMatchedMembers();
    const { woman, man } = members;
    await writeMessageHistory(fixtures, members, 1, {
      senderId: woman.uid,
      readerIds: [woman.uid],
      deliveryStatus: 'rejected',
      errorCode: 'messageRateLimited',
    });
    const app = await renderChat(woman, man);
    await app.waitForText('Not delivered. You can send up to 60 messages a minute.');
  });

  test('are shown as typed and copied on long press', async () => {
    const { woman, man } = await createMatchedMembers();
    const body = '<b>hi</b> {{name}} $t(common.ok)';
    await fixtures.sendMessage(woman, man, body);
    const app = await renderChat(woman, man);

    fireEvent(await screen.findByLabelText(`You: ${body}`), 'longPress');

    await app.waitForText('Message copied');
    expect(await getStringAsync()).toBe(body);
  });

  test('load an older page on scrolling up, which shows the jump-to-latest button', async () => {
    const members = await createMatchedMembers();
    await writeMessageHistory(fixtures, members, 34);
    const app = await renderChat(members.woman, members.man);
    await app.waitForText('Message 34');
    expect(screen.queryByText(/Never share/)).toBeNull();

    await waitFor(() => {
      scrollList(screen.getAllByText(/^Message \d+$/)[0], 0);
      expect(screen.getByText('Message 1')).toBeOnTheScreen();
    });

    await app.waitForText(/Never share/);
    expect(screen.getByRole('button', { name: 'Jump to latest' })).toBeOnTheScreen();
  });

  test("disappear with the chat when the partner's account is erased", async () => {
    const { woman, man } = await createMatchedMembers(WITH_PLAN);
    await fixtures.sendMessage(man, woman, 'Soon erased');
    const app = await renderChat(woman, man);
    await app.waitForText('Soon erased');

    await fixtures.callOperation(man, 'eraseMemberData');

    await app.waitForText('This chat is no longer available');
    expect(screen.queryByText('Soon erased')).toBeNull();
  });
});

test('a keystroke renders no row; an incoming message renders at most 3 and is marked read', async () => {
  const members = await createMatchedMembers(WITH_PLAN);
  const { woman, man, matchId } = members;
  // Each render of a row renders its bubble once.
  const MessageBubble = jest.spyOn(bubbleModule, 'MessageBubble');
  await writeMessageHistory(fixtures, members, 29);
  await fixtures.sendMessage(woman, man, 'Newest');
  const app = await renderChat(woman, man);
  await app.waitForText('Newest');
  await app.waitForStoredText('"body":"Message 1"');

  MessageBubble.mockClear();
  await app.fillField('Message', 'a');
  expect(MessageBubble).not.toHaveBeenCalled();

  await fixtures.sendMessage(man, woman, 'Incoming');
  await app.waitForText('Incoming');
  await waitFor(async () => expect((await listMessages(matchId)).at(-1).readAt).not.toBeNull());
  expect(await readChatSummary(woman, man)).toMatchObject({ unreadCount: 0 });
  expect([1, 2, 3]).toContain(MessageBubble.mock.calls.length);
});

describe('menu', () => {
  test('Open chat on the profile returns to the chat instead of stacking a second one', async () => {
    const { woman, man } = await createMatchedMembers();
    const app = await renderChat(woman, man);
    await app.pressControl('More options');
    await app.pressControl('View profile');
    await app.pressControl('Open chat');
    await screen.findByLabelText('Message');
    await app.pressControl('Back');

    expect(await screen.findByText('New matches')).toBeOnTheScreen();
  });

  test('Mute is stored, and the menu then offers Unmute', async () => {
    const { woman, man } = await createMatchedMembers();
    const app = await renderChat(woman, man);

    await app.pressControl('More options');
    await app.pressControl('Mute');
    await app.waitForText('Notifications for this chat are off');
    await app.pressControl('More options');

    await app.waitForText('Unmute');
    expect(await readChatSummary(woman, man)).toMatchObject({ isMuted: true });
  });

  test('Unmatch moves the chat to Closed chats, where it stays readable and reportable', async () => {
    const { woman, man } = await createMatchedMembers();
    await fixtures.sendMessage(woman, man, 'Thank you');
    const app = await renderChat(woman, man);

    await app.pressControl('More options');
    await app.pressControl('Unmatch');
    await app.waitForText('Unmatch Kenji?');
    await app.pressControl('Unmatch');
    await app.waitForText('Send likes to start matching.');
    await app.pressControl('Closed chats');
    await app.pressControl(/^Kenji · /);
    await app.waitForText('Thank you');
    await app.pressControl('More options');
    await app.pressControl('Report');

    await app.waitForText('The last 20 messages of this chat are sent with your report.');
    expect(screen.queryByLabelText('View the profile of Kenji')).toBeNull();
  });
});
