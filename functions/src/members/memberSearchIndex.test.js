import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { syncMemberSearchIndex } from './memberSearchIndex.js';

const server = setUpTestServer();

async function syncEntry({ uid }) {
  await syncMemberSearchIndex(server.createContext(), uid);
  return server.readDocument(`memberSearchIndex/${uid}`);
}

test("projects the owner's own profile write", async () => {
  const member = await server.createTestMember();
  await server.firestore.doc(`profiles/${member.uid}`).update({ intro: 'Hi', childrenCount: 5 });

  expect(await syncEntry(member)).toMatchObject({ introExcerpt: 'Hi', childrenCountFilter: 3 });
});

test('changes nothing when the trigger runs again', async () => {
  const member = await server.createTestMember();

  expect(await syncEntry(member)).toEqual(await syncEntry(member));
});

test('masks a phone number that the excerpt cuts in half', async () => {
  const intro = `${'あ'.repeat(71)}090-1234-5678`;
  const member = await server.createTestMember({ profile: { intro } });

  expect((await syncEntry(member)).introExcerpt).not.toMatch(/\d/);
});

test.each([
  ['is suspended', (userReference) => userReference.update({ status: 'suspended' })],
  ['is being erased', (userReference) => userReference.update({ status: 'deleting' })],
  ['is erased', (userReference) => userReference.delete()],
])('leaves no entry when a late trigger finds that the member %s', async (_, hideMember) => {
  const member = await server.createTestMember();
  await hideMember(server.firestore.doc(`users/${member.uid}`));

  expect(await syncEntry(member)).toBeNull();
});
