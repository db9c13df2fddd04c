import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { createModerator, listSearchedIds } from '../../../test/support/server/safetyFixtures.js';
import { changeModeratorRole } from './moderatorRole.js';

const server = setUpTestServer();
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server);
});

function setRole({ uid }, isModerator) {
  return server.callOperation(moderator, 'setModeratorRole', { memberId: uid, isModerator });
}

async function refreshToken({ uid, email }) {
  return { uid, email, claims: (await server.auth.getUser(uid)).customClaims };
}

const readCounts = (caller) => server.callOperation(caller, 'getModerationCounts');

test('granting admits the member to the console and hides them from search', async () => {
  const member = await server.createTestMember();
  const viewer = await server.createTestMember({ gender: 'male' });
  await setRole(member, true);

  expect(await readCounts(await refreshToken(member))).toMatchObject({ photoCount: 0 });
  expect(await listSearchedIds(server, viewer)).toEqual([]);
});

test('revoking removes the claim and refuses a token that still has it', async () => {
  const otherModerator = await createModerator(server);
  await setRole(otherModerator, false);

  await expect(readCounts(otherModerator)).rejects.toMatchObject({ errorCode: 'permissionDenied' });
  expect((await refreshToken(otherModerator)).claims?.role).toBeUndefined();
});

test('a repeated grant is audited once', async () => {
  const member = await server.createTestMember();
  await setRole(member, true);
  await setRole(member, true);

  expect(await server.readCollection('auditLog')).toMatchObject([{ action: 'grantModerator' }]);
});

test('a moderator cannot revoke their own role', async () => {
  await expect(setRole(moderator, false)).rejects.toMatchObject({ errorCode: 'permissionDenied' });
});

test('the operator grants the role to an account that has no user document', async () => {
  const staff = await server.createAuthUser();
  await changeModeratorRole(server.createContext(), { memberId: staff.uid, isModerator: true });

  expect(await readCounts(await refreshToken(staff))).toMatchObject({ photoCount: 0 });
  expect(await server.readCollection('auditLog')).toMatchObject([
    { moderatorId: null, targetId: staff.uid },
  ]);
});

test('a revoked staff account does not become a member', async () => {
  const staff = await server.createAuthUser();
  await setRole(staff, true);
  await setRole(staff, false);

  await expect(server.callOperation(staff, 'getLikeSummary')).rejects.toMatchObject({
    errorCode: 'registrationRequired',
  });
});
