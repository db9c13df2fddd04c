import { listPushPayloads } from '../../../test/support/server/chatFixtures.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import {
  createModerator,
  reportMember,
  submitId,
} from '../../../test/support/server/safetyFixtures.js';

const server = setUpTestServer();
const ID_REASON = { code: 'unreadable', note: null };
const PHOTO_REASON = { code: 'showsChild', note: null };
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server);
});

const callAsModerator = (operation, input) => server.callOperation(moderator, operation, input);
const readUser = ({ uid }) => server.readDocument(`users/${uid}`);
const listIdImageKeys = () => server.mediaStore.listKeys().filter((key) => key.startsWith('id/'));

async function createApplicant(overrides) {
  const member = await server.createTestMember({ idStatus: 'none', ...overrides });
  return { member, submissionId: await submitId(server, member) };
}

async function readPublicProfile({ uid }) {
  const viewer = await server.createTestMember({ gender: 'male' });
  return server.callOperation(viewer, 'getMemberProfile', { memberId: uid });
}

test('getModerationCounts counts the undecided items of each queue', async () => {
  const { member } = await createApplicant({ photoReviews: ['pending', 'pending', 'approved'] });
  await reportMember(server, await server.createTestMember(), member);
  await server.firestore.doc('communityProposals/open').set({ state: 'open' });
  await server.firestore.doc('communityProposals/decided').set({ state: 'approved' });

  expect(await callAsModerator('getModerationCounts')).toEqual({
    idSubmissionCount: 1,
    photoCount: 2,
    reportCaseCount: 1,
    proposalCount: 1,
  });
});

describe('ID checks', () => {
  test('lists the oldest first, with both images and the declared birth date', async () => {
    const first = await createApplicant({ birthDate: '1985-06-07' });
    const second = await createApplicant();

    expect(await server.listAllItems(moderator, 'listIdSubmissions')).toMatchObject([
      {
        id: first.submissionId,
        member: { birthDate: '1985-06-07', age: 41 },
        profilePhoto: { key: expect.stringContaining(first.member.photoIds[0]) },
        documentUrl: expect.stringContaining('-document'),
        selfieUrl: expect.stringContaining('-selfie'),
      },
      { id: second.submissionId },
    ]);
  });

  test.each([
    ['approved', null, true],
    ['rejected', ID_REASON, false],
  ])(
    'the decision %s updates the member and erases the images',
    async (decision, reason, isVerified) => {
      const { member, submissionId } = await createApplicant();
      await callAsModerator('decideIdSubmission', { submissionId, decision, reason });

      expect(await readUser(member)).toMatchObject({ idStatus: decision, idRejectReason: reason });
      expect(await server.readDocument(`memberSearchIndex/${member.uid}`)).toMatchObject({
        isVerified,
      });
      expect(listIdImageKeys()).toEqual([]);
      expect(listPushPayloads(server, member, 'idReview')).toHaveLength(1);
      expect(await server.listAllItems(moderator, 'listIdSubmissions')).toEqual([]);
    },
  );

  test.each([
    ['reasonRequired', undefined],
    ['reasonNoteRequired', { code: 'other', note: ' \u3000' }],
  ])('a rejection is refused with %s', async (code, reason) => {
    const { submissionId } = await createApplicant();

    await expect(
      callAsModerator('decideIdSubmission', { submissionId, decision: 'rejected', reason }),
    ).rejects.toMatchObject({ details: { issues: [{ code }] } });
  });

  test('of two simultaneous decisions, one gets alreadyDecided', async () => {
    const { submissionId } = await createApplicant();
    const input = { submissionId, decision: 'approved' };
    const results = await Promise.allSettled(
      [moderator, await createModerator(server)].map((caller) =>
        server.callOperation(caller, 'decideIdSubmission', input),
      ),
    );

    expect(results.map(({ reason }) => reason?.errorCode).filter(Boolean)).toEqual([
      'alreadyDecided',
    ]);
    expect(await server.readCollection('auditLog')).toHaveLength(1);
  });

  test('a revoked approval locks likes and allows a new submission', async () => {
    const member = await server.createTestMember();
    const recipient = await server.createTestMember({ gender: 'male' });
    await callAsModerator('revokeIdApproval', { memberId: member.uid, reason: ID_REASON });

    await expect(server.sendLike(member, recipient)).rejects.toMatchObject({
      errorCode: 'idVerificationRequired',
    });
    await submitId(server, member);
    expect(await readUser(member)).toMatchObject({ idStatus: 'pending' });
  });
});

describe('photos', () => {
  test('lists each member once with all their pending photos, across pages', async () => {
    const expectedGroups = [];
    for (let index = 0; index < 22; index++) {
      server.advanceClock(1);
      const { uid } = await server.createTestMember({
        photoReviews: ['pending', 'approved', 'pending'],
      });
      expectedGroups.push([uid, 2]);
    }
    const groups = await server.listAllItems(moderator, 'listPendingPhotos');

    expect(groups.map(({ member, photos }) => [member.id, photos.length])).toEqual(expectedGroups);
  });

  test('an approved photo is shown to others', async () => {
    const member = await server.createTestMember({ photoReviews: ['pending'] });
    await callAsModerator('decidePhoto', { photoId: member.photoIds[0], decision: 'approved' });

    expect((await readPublicProfile(member)).photo.key).toContain(member.photoIds[0]);
    expect(listPushPayloads(server, member, 'photoReview')).toHaveLength(1);
  });

  test('a rejected photo shows its reason to the owner', async () => {
    const member = await server.createTestMember({ photoReviews: ['pending'] });
    const input = { photoId: member.photoIds[0], decision: 'rejected', reason: PHOTO_REASON };
    await callAsModerator('decidePhoto', input);

    expect((await server.callOperation(member, 'listOwnPhotos')).items).toMatchObject([
      { review: 'rejected', rejectReason: PHOTO_REASON },
    ]);
  });

  test('a second decision gets alreadyDecided', async () => {
    const { photoIds } = await server.createTestMember({ photoReviews: ['rejected'] });

    await expect(
      callAsModerator('decidePhoto', { photoId: photoIds[0], decision: 'approved' }),
    ).rejects.toMatchObject({ errorCode: 'alreadyDecided' });
  });

  test('taking down the main photo promotes the next approved one at once', async () => {
    const member = await server.createTestMember({ photoReviews: ['approved', 'approved'] });
    await callAsModerator('takeDownPhoto', { photoId: member.photoIds[0], reason: PHOTO_REASON });

    const expectedImage = { key: expect.stringContaining(member.photoIds[1]) };
    expect(await readPublicProfile(member)).toMatchObject({
      photo: expectedImage,
      photos: [expectedImage],
    });
  });
});

describe('clearProfileText', () => {
  const profile = { intro: 'Intro', occupation: 'Nurse', partnerHopes: 'Hopes', heightCm: 160 };

  test.each([
    [
      undefined,
      { intro: '', introExcerpt: '', occupation: null, partnerHopes: null, heightCm: 160 },
    ],
    [['occupation'], { ...profile, occupation: null }],
  ])('with fields %j leaves %j', async (fields, expectedProfile) => {
    const member = await server.createTestMember({ profile });
    await callAsModerator('clearProfileText', { memberId: member.uid, fields });

    expect(await readPublicProfile(member)).toMatchObject(expectedProfile);
  });
});

describe('an ID that shows a minor', () => {
  const reason = { code: 'underAge', note: null };

  async function expectSuspension(member) {
    expect(await readUser(member)).toMatchObject({
      idStatus: 'rejected',
      status: 'suspended',
      statusReason: reason,
    });
    await expect(readPublicProfile(member)).rejects.toMatchObject({
      errorCode: 'memberUnavailable',
    });
    expect(await server.readDocument(`memberSearchIndex/${member.uid}`)).toBeNull();
  }

  test('suspends the member when it is rejected', async () => {
    const { member, submissionId } = await createApplicant();
    await callAsModerator('decideIdSubmission', { submissionId, decision: 'rejected', reason });

    await expectSuspension(member);
  });

  test('suspends the member when its approval is revoked', async () => {
    const member = await server.createTestMember();
    await callAsModerator('revokeIdApproval', { memberId: member.uid, reason });

    await expectSuspension(member);
  });
});
