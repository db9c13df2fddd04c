import { screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../support/app/index.js';

const PREFECTURE = 'kochi';
const stored = { searchFilters: { prefectures: [PREFECTURE] } };

const createMember = (gender) => fixtures.createMember({ gender, prefecture: PREFECTURE });
const createCardPattern = ({ nickname }) => new RegExp(`^${nickname}, `);

test('acceptance 9: a block closes the match and hides both members in search', async () => {
  const [blocker, target, otherWoman, otherMan] = await Promise.all(
    ['female', 'male', 'female', 'male'].map(createMember),
  );
  const matchId = await fixtures.createMatch(blocker, target);

  const app = await renderApp({ member: blocker, stored });
  await app.pressControl('Chats');
  await app.pressControl(new RegExp(target.nickname));
  await app.pressControl('More options');
  await app.pressControl('Block');
  await app.waitForText(`Block ${target.nickname}?`);
  await app.pressControl('Block');
  await app.waitForText(`${target.nickname} is blocked`);

  expect(await fixtures.readDocument(`matches/${matchId}`)).toMatchObject({ state: 'closed' });
  for (const [viewer, hiddenMember, visibleMember] of [
    [blocker, target, otherMan],
    [target, blocker, otherWoman],
  ]) {
    await renderApp({ member: viewer, stored });
    await screen.findByText(createCardPattern(visibleMember));
    expect(screen.queryByText(createCardPattern(hiddenMember))).not.toBeOnTheScreen();
    // Search also omits matched members, so the profile shows that the block is what hides them.
    await expect(
      fixtures.callOperation(viewer, 'getMemberProfile', { memberId: hiddenMember.uid }),
    ).rejects.toMatchObject({ errorCode: 'memberUnavailable' });
  }
});
