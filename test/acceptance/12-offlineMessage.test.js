import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { sendMessage as writeMessage } from '../../src/api/messages.js';
import {
  createMatchedMembers,
  expectDeliveredMessages,
  listMessages,
  openChat,
  readChatSummary,
  renderChat,
  sendMessage,
} from '../support/app/chatSteps.js';

async function sendWhileOffline(body) {
  const members = await createMatchedMembers();
  const app = await renderChat(members.woman, members.man);
  await screen.findByLabelText('Message');
  await app.goOffline();
  await sendMessage(app, body);
  await app.waitForText('Failed');
  return { ...members, app };
}

test('acceptance 12: a message sent offline shows as failed, and Retry after reconnecting delivers it', async () => {
  const { app, matchId } = await sendWhileOffline('Are you free on Sunday?');

  await app.goOnline();
  await app.pressControl('Retry');

  await expectDeliveredMessages(matchId, ['Are you free on Sunday?']);
  expect(screen.queryByText('Failed')).toBeNull();
});

test('a failed message is not sent by reconnecting or by a later message', async () => {
  const { app, matchId } = await sendWhileOffline('Sent offline');

  await app.goOnline();
  await sendMessage(app, 'Sent online');

  await expectDeliveredMessages(matchId, ['Sent online']);
  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

test('a failed message survives a restart, and two retries give one message and one unread', async () => {
  const { app, woman, man, matchId } = await sendWhileOffline('Only once');
  await app.waitForStoredText('partnerNickname');

  await app.restart();
  await openChat(app, man);
  await app.pressControl('Retry');
  await app.waitForText('Failed');
  await app.goOnline();
  await app.pressControl('Retry');

  await expectDeliveredMessages(matchId, ['Only once']);
  expect(await readChatSummary(man, woman)).toMatchObject({ unreadCount: 1 });
});

test('a write that committed without a response shows as sent, and repeating it adds nothing', async () => {
  const { app, woman, matchId } = await sendWhileOffline('Response lost');
  const [entry] = JSON.parse(await AsyncStorage.getItem(`hidamari:member:${woman.uid}:sendQueue`));
  const repeatWrite = () =>
    writeMessage(app.getServices().apiClient, { ...entry, senderId: woman.uid });

  await app.goOnline();
  await repeatWrite();
  await app.waitForTextToDisappear('Failed');
  await expectDeliveredMessages(matchId, ['Response lost']);
  await repeatWrite();

  await expectDeliveredMessages(matchId, ['Response lost']);
  expect(screen.getAllByText('Response lost')).toHaveLength(1);
});

test('Delete discards a failed message after a confirmation', async () => {
  const { app } = await sendWhileOffline('Never mind');

  await app.pressControl('Delete');
  await app.waitForText('Delete this message?');
  await app.pressControl('Delete');

  await app.waitForTextToDisappear('Never mind');
});

test('a failed message is neither shown nor sent after the partner signs in on the same phone', async () => {
  const { app, woman, man, matchId } = await sendWhileOffline('Private');
  const { auth } = app.getServices().apiClient;

  await signOut(auth);
  await app.waitForTextToDisappear('Private');
  await app.goOnline();
  await signInWithEmailAndPassword(auth, man.email, man.password);
  await openChat(app, woman);

  await app.waitForText('You matched with Aoi');
  expect(await AsyncStorage.getItem(`hidamari:member:${woman.uid}:sendQueue`)).toBeNull();
  expect(await listMessages(matchId)).toEqual([]);
});
