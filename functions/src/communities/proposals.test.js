import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '../../../test/support/server/createTestServer.js';

const FORM = {
  name: 'Stargazing',
  category: 'hobby',
  description: 'Clear nights and a flask of tea.',
  cover: { art: 'crescent-moon', gradientIndex: 1 },
};

const server = setUpTestServer();
let proposer;
let moderator;

beforeEach(async () => {
  proposer = await server.createTestMember();
  moderator = await server.createTestMember({ role: 'moderator' });
});

async function createProposal(changes, member = proposer) {
  const input = { proposalId: randomUUID(), ...FORM, ...changes };
  server.advanceClock(1000);
  await server.callOperation(member, 'createCommunityProposal', input);
  return input.proposalId;
}

const decideProposal = (proposalId, input) =>
  server.callOperation(moderator, 'decideCommunityProposal', { proposalId, ...input });
const listOwnProposals = (member) => server.listAllItems(member, 'listOwnCommunityProposals');

describe('createCommunityProposal', () => {
  test('stores one proposal for a repeated proposalId, listed only for its proposer', async () => {
    const proposalId = await createProposal({ name: ' Star\ngazing ' });
    await createProposal({ proposalId });

    expect(await listOwnProposals(proposer)).toMatchObject([
      { id: proposalId, name: 'Star gazing', state: 'open' },
    ]);
    expect(await listOwnProposals(await server.createTestMember())).toEqual([]);
  });

  test("rejects another member's proposalId", async () => {
    const proposalId = await createProposal();

    await expect(
      createProposal({ proposalId }, await server.createTestMember()),
    ).rejects.toMatchObject({ errorCode: 'permissionDenied' });
  });

  test('requires an approved ID', async () => {
    await expect(
      createProposal({}, await server.createTestMember({ idStatus: 'pending' })),
    ).rejects.toMatchObject({ errorCode: 'idVerificationRequired' });
  });

  test('rejects a fourth open proposal until one is decided', async () => {
    const proposalId = await createProposal();
    await createProposal();
    await createProposal();

    await expect(createProposal()).rejects.toMatchObject({ errorCode: 'proposalLimitReached' });
    await decideProposal(proposalId, { decision: 'approved' });
    await createProposal();

    expect(await listOwnProposals(proposer)).toHaveLength(4);
  });

  test.each([
    [{ name: '\u3000\u200b' }, 'communityNameRequired'],
    [{ name: 'あ'.repeat(41) }, 'communityNameTooLong'],
    [{ description: '連絡は０９０ー１２３４ー５６７８へ' }, 'communityContactDetails'],
    [{ category: 'other' }, 'communityCategoryRequired'],
    [{ cover: { art: 'unknown', gradientIndex: 0 } }, 'communityCoverRequired'],
  ])('rejects %j with %s', async (changes, code) => {
    await expect(createProposal(changes)).rejects.toMatchObject({
      details: { issues: [{ code }] },
    });
  });
});

describe('listCommunityProposals', () => {
  test('lists open proposals, oldest first, with their proposer', async () => {
    const proposalIds = [await createProposal(), await createProposal(), await createProposal()];
    await decideProposal(proposalIds[1], { decision: 'approved' });

    expect(await server.listAllItems(moderator, 'listCommunityProposals')).toMatchObject([
      { id: proposalIds[0], proposer: { id: proposer.uid, nickname: 'Aoi' } },
      { id: proposalIds[2] },
    ]);
  });
});

describe('decideCommunityProposal', () => {
  test('publishes an approved proposal without naming its proposer', async () => {
    const { communityId } = await decideProposal(await createProposal(), { decision: 'approved' });

    const community = await server.readDocument(`communities/${communityId}`);
    expect(community).toMatchObject({ name: { ja: FORM.name, en: FORM.name }, memberCount: 0 });
    expect(JSON.stringify(community)).not.toContain(proposer.uid);
    expect(await listOwnProposals(proposer)).toMatchObject([{ state: 'approved', communityId }]);
  });

  test("publishes the moderator's edit", async () => {
    const community = {
      name: { ja: '星空が好き', en: 'Stargazers' },
      description: { ja: '晴れた夜は空を見上げて。', en: 'Look up on clear nights.' },
      category: 'values',
      cover: { art: 'sun', gradientIndex: 4 },
    };

    await decideProposal(await createProposal(), { decision: 'approved', community });

    expect(await server.readCollection('communities')).toMatchObject([community]);
  });

  test('gives the proposer the reason for a rejection and publishes nothing', async () => {
    const reason = { code: 'duplicate', note: 'See Hiking.' };

    await decideProposal(await createProposal(), { decision: 'rejected', reason });

    expect(await listOwnProposals(proposer)).toMatchObject([{ state: 'rejected', reason }]);
    expect(await server.readCollection('communities')).toEqual([]);
  });

  test('refuses a second decision, so there is one audit entry and one push', async () => {
    const proposalId = await createProposal();
    await decideProposal(proposalId, { decision: 'approved' });

    await expect(decideProposal(proposalId, { decision: 'approved' })).rejects.toMatchObject({
      errorCode: 'alreadyDecided',
    });
    expect(await server.readCollection('auditLog')).toMatchObject([
      { action: 'approveProposal', moderatorId: moderator.uid, targetId: proposer.uid },
    ]);
    expect(server.pushService.listSent(proposer.uid)).toHaveLength(1);
  });
});
