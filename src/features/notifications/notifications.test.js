import { screen, waitFor } from '@testing-library/react-native';
import { createMatchedMembers, openChat } from '../../../test/support/app/chatSteps.js';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

/** Replaces the push feed, which would miss a push sent before its first poll. */
async function renderAppWithPushes(member) {
  const app = await renderApp({ member });
  const { pushService } = app.getServices();
  const onReceive = jest.spyOn(pushService, 'onReceive').mockReturnValue(() => {});
  await waitFor(() => expect(onReceive).toHaveBeenCalled());

  // The server sends a push after the write that the fixture waits for.
  async function emitPush(expectedType) {
    const push = await waitFor(async () => {
      const payload = (await fixtures.listPushes(member)).find(({ type }) => type === expectedType);
      expect(payload).toBeDefined();
      return payload;
    });
    onReceive.mock.lastCall[0](push);
  }

  return { app, emitPush };
}

async function openSettings(app) {
  await app.pressControl('Me');
  await app.pressControl('Settings');
}

test('a message banner opens its chat', async () => {
  const { woman, man } = await createMatchedMembers();
  const { app, emitPush } = await renderAppWithPushes(man);
  await fixtures.sendMessage(woman, man, 'Good morning');
  await emitPush('message');

  await app.pressControl('New message');

  await app.waitForText('Good morning');
});

test('no banner shows for the open chat', async () => {
  const { woman, man } = await createMatchedMembers();
  const { app, emitPush } = await renderAppWithPushes(man);
  await openChat(app, woman);
  await fixtures.sendMessage(woman, man, 'First');
  await emitPush('message');

  await fixtures.sendMessage(woman, man, 'Second');

  await app.waitForText('Second');
  expect(screen.queryByText('New message')).toBeNull();
});

test('a like refreshes the cached list, and its banner opens Likes from another screen', async () => {
  const [member, sender] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ gender: 'male', nickname: 'Ren' }),
  ]);
  const { app, emitPush } = await renderAppWithPushes(member);
  await app.pressControl('Likes');
  await app.waitForStoredText('receivedLikes');
  await app.pressControl('Chats');
  await app.pressControl('Closed chats');
  await fixtures.sendLike(sender, member);
  await emitPush('like');

  await app.pressControl('You have a new like');

  await app.waitForText(/^Ren, /);
  expect(screen.getByRole('tab', { name: 'Likes' })).toBeSelected();
});

test('no match banner shows behind the match dialog', async () => {
  const [member, sender] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ gender: 'male', nickname: 'Ren' }),
  ]);
  await fixtures.sendLike(sender, member);
  const { app, emitPush } = await renderAppWithPushes(member);
  await app.pressControl('Likes');
  await app.pressControl('Like Ren back');
  await app.waitForText('Say hello');

  await emitPush('match');
  await app.pressControl('Later');

  await app.waitForTextToDisappear('Say hello');
  expect(screen.queryByText('You have a new match')).toBeNull();
});

test('permission is first requested on Chats, once there is a match', async () => {
  const [woman, man] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ gender: 'male' }),
  ]);
  const app = await renderApp({ member: woman });
  const register = jest.spyOn(app.getServices().pushService, 'register');
  await app.pressControl('Chats');
  await app.waitForText('Send likes to start matching.');
  expect(register).not.toHaveBeenCalled();

  await fixtures.createMatch(woman, man);

  await waitFor(() => expect(register).toHaveBeenCalled());
});

test('with notifications denied, chats work and Settings links to the system settings', async () => {
  const { woman, man } = await createMatchedMembers();
  const app = await renderApp({ member: man, fakeState: { areNotificationsDenied: true } });
  await openChat(app, woman);
  await fixtures.sendMessage(woman, man, 'No push needed');
  await app.waitForText('No push needed');
  await app.pressControl('Back');

  await openSettings(app);
  await app.pressControl(/^Notifications are off on this phone/);

  expect(app.getOpenSettingsCount()).toBe(1);
});

test('a toggle changes only its own setting', async () => {
  const member = await fixtures.createMember();
  const app = await renderApp({ member });
  await openSettings(app);

  await app.pressControl('Matches');

  await waitFor(async () =>
    expect((await fixtures.readDocument(`settings/${member.uid}`)).notifications).toEqual({
      likes: true,
      matches: false,
      messages: true,
      reviews: true,
    }),
  );
  // The host component's prop is `value` on iOS and `on` on Android.
  const { value, on } = screen.getByLabelText('Matches').props;
  expect(value ?? on).toBe(false);
});
