import { PAGE_SIZE } from '@hidamari/functions/domain/limits.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';
import { openSettings } from '../../../test/support/settingsSteps.js';

const PREFECTURE = 'fukui';
const stored = { searchFilters: { prefectures: [PREFECTURE] } };

async function createPair(targetOptions) {
  const [member, target] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ gender: 'male', prefecture: PREFECTURE, ...targetOptions }),
  ]);
  return { member, target, cardPattern: new RegExp(`^${target.nickname}, `) };
}

async function openBlockDialog(app, cardPattern) {
  await app.pressControl(cardPattern);
  await app.pressControl('More options');
  await app.pressControl('Block');
  await app.waitForText(/^Block .+\?$/);
}

async function openBlockedList(app) {
  await openSettings(app);
  await app.pressControl('Blocked members');
}

test('drops a blocked member from the cached lists, also offline after a restart', async () => {
  const { member, target, cardPattern } = await createPair();
  await fixtures.sendLike(target, member);
  const app = await renderApp({ member, stored });
  await app.waitForText(cardPattern);
  await app.pressControl('Likes');
  await app.waitForText(cardPattern);
  await app.pressControl('Search');

  await openBlockDialog(app, cardPattern);
  await app.pressControl('Block');
  await app.waitForText(`${target.nickname} is blocked`);
  await app.waitForStoredText('blockedAt');
  await app.goOffline();
  await app.restart();

  await app.waitForText(/^Offline/);
  expect(screen.queryByText(cardPattern)).not.toBeOnTheScreen();
  await app.pressControl('Likes');
  expect(screen.queryByText(cardPattern)).not.toBeOnTheScreen();
  await openBlockedList(app);
  expect(await screen.findByRole('button', { name: `Unblock ${target.nickname}` })).toBeDisabled();
});

test('stores no block when the member cancels or the request fails', async () => {
  const { member, cardPattern } = await createPair();
  const app = await renderApp({ member, stored });
  await openBlockDialog(app, cardPattern);
  await app.pressControl('Cancel');

  app.failOperation('blockMember');
  await app.pressControl('More options');
  await app.pressControl('Block');
  await app.waitForText(/^Block .+\?$/);
  await app.pressControl('Block');

  await app.waitForText(app.t('errors.unknown'));
  expect(screen.getByText(cardPattern)).toBeOnTheScreen();
  expect(await fixtures.listDocuments('blocks', 'blockerId', member.uid)).toEqual([]);
});

test('unblocks a member, who returns to search', async () => {
  const { member, target, cardPattern } = await createPair();
  await fixtures.callOperation(member, 'blockMember', { memberId: target.uid });
  const app = await renderApp({ member, stored });
  await openBlockedList(app);

  await app.pressControl(`Unblock ${target.nickname}`);
  await app.pressControl('Unblock');

  await app.waitForText('You haven’t blocked anyone');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('Search');
  await app.waitForText(cardPattern);
});

test('pages through the blocked list and shows nicknames as typed', async () => {
  const member = await fixtures.createMember();
  const nicknames = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `{{name}} ${index}`);
  await Promise.all(
    nicknames.map((blockedNickname, index) =>
      fixtures.writeDocument(`blocks/${member.uid}_blocked${index}`, {
        blockerId: member.uid,
        blockedId: `blocked${index}`,
        blockedNickname,
        createdAt: Date.now() - index * 1000,
      }),
    ),
  );
  const app = await renderApp({ member });
  await openBlockedList(app);

  fireEvent(await screen.findByText(nicknames[0]), 'endReached');

  expect(await screen.findByRole('button', { name: `Unblock ${nicknames.at(-1)}` })).toBeEnabled();
});
