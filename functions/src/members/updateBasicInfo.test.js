import { TEST_REGISTRATION } from '../../../test/support/server/createTestMember.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';

const server = setUpTestServer();

const updateBasicInfo = (member, fields) =>
  server.callOperation(member, 'updateBasicInfo', { ...TEST_REGISTRATION, ...fields });

test('changes the nickname and prefecture of a verified member, in search too', async () => {
  const member = await server.createTestMember();
  const changes = { nickname: 'Hana', prefecture: 'osaka' };

  await updateBasicInfo(member, changes);

  expect(await server.readDocument(`users/${member.uid}`)).toMatchObject({
    ...changes,
    nicknameKey: 'hana',
  });
  expect(await server.readDocument(`memberSearchIndex/${member.uid}`)).toMatchObject(changes);
});

test.each(['none', 'rejected'])(
  'corrects gender and birth date at idStatus %s',
  async (idStatus) => {
    const member = await server.createTestMember({ idStatus });
    const changes = { gender: 'male', birthDate: '1985-05-05' };

    await updateBasicInfo(member, changes);

    expect(await server.readDocument(`users/${member.uid}`)).toMatchObject(changes);
  },
);

test.each([
  ['pending', { gender: 'male' }],
  ['approved', { gender: 'male' }],
  ['approved', { birthDate: '1985-05-05' }],
])('at idStatus %s refuses %j', async (idStatus, changes) => {
  const member = await server.createTestMember({ idStatus });

  await expect(updateBasicInfo(member, changes)).rejects.toMatchObject({
    errorCode: 'basicInfoLocked',
  });
});

describe('eligibility', () => {
  const profile = {
    childrenCount: 2,
    childrenAges: [4, 8],
    livesWithChildren: true,
    childPersonality: 'Curious',
    childSupport: 'receives',
    partnerHopes: 'Kindness',
  };

  test('clears the own-children fields when a parent becomes open', async () => {
    const member = await server.createTestMember({ profile });

    await updateBasicInfo(member, { eligibility: 'open' });

    expect(await server.readDocument(`profiles/${member.uid}`)).toMatchObject({
      childrenCount: 0,
      childrenAges: [],
      livesWithChildren: null,
      childPersonality: null,
      childSupport: null,
      partnerHopes: 'Kindness',
    });
    expect((await server.readDocument(`memberSearchIndex/${member.uid}`)).childrenCount).toBe(0);
  });

  test('blanks childrenCount when an open member becomes a parent', async () => {
    const member = await server.createTestMember({ eligibility: 'open' });

    await updateBasicInfo(member, { eligibility: 'parent' });

    expect((await server.readDocument(`profiles/${member.uid}`)).childrenCount).toBeNull();
  });

  test('keeps the family section when it is unchanged', async () => {
    const member = await server.createTestMember({ profile });

    await updateBasicInfo(member, { nickname: 'Hana' });

    expect(await server.readDocument(`profiles/${member.uid}`)).toMatchObject(profile);
  });
});

test("renames the member in partners' active chats but not in closed ones", async () => {
  const member = await server.createTestMember();
  const partner = await server.createTestMember({ gender: 'male' });
  const formerPartner = await server.createTestMember({ gender: 'male' });
  await server.createMatch(member, partner);
  const matchId = await server.createMatch(member, formerPartner);
  await server.callOperation(member, 'closeMatch', { matchId });

  await updateBasicInfo(member, { nickname: 'Hana' });

  const readNickname = async ({ uid }) =>
    (await server.readDocument(`chatSummaries/${uid}_${member.uid}`)).partnerNickname;
  expect([await readNickname(partner), await readNickname(formerPartner)]).toEqual(['Hana', 'Aoi']);
});
