import { setUpTestServer } from '../../../test/support/server/createTestServer.js';

const server = setUpTestServer();
const CHILD_DETAILS = { childrenCount: 2, childrenAges: [4, null], childPersonality: 'Curious' };

const createViewer = (overrides) => server.createTestMember({ gender: 'male', ...overrides });
const getProfile = (viewer, member) =>
  server.callOperation(viewer, 'getMemberProfile', { memberId: member.uid });

describe('content', () => {
  test('returns blank parent fields as blank and not as withheld', async () => {
    const member = await server.createTestMember({ childDetailsAudience: 'matches' });

    const profile = await getProfile(await createViewer(), member);

    expect(profile).toMatchObject({ age: 36, childSupport: null, childPersonality: null });
    expect(profile.withheldFields).toEqual({});
  });

  test('returns approved photos only, in order', async () => {
    const photoReviews = ['pending', 'approved', 'rejected', 'approved'];
    const member = await server.createTestMember({ photoReviews });

    const { photo, photos } = await getProfile(await createViewer(), member);

    const expectedKeys = [1, 3].map((index) => `photos/${member.uid}/${member.photoIds[index]}`);
    expect(photos.map(({ key }) => key)).toEqual(expectedKeys);
    expect(photo.key).toBe(expectedKeys[0]);
  });

  test('returns the shared communities', async () => {
    const member = await server.createTestMember({ communityIds: ['camping', 'cooking'] });

    const profile = await getProfile(await createViewer({ communityIds: ['cooking'] }), member);

    expect(profile).toMatchObject({ sharedCommunityIds: ['cooking'], sharedCommunityCount: 1 });
  });

  test('shows the free time overlap only while the match is active', async () => {
    const member = await server.createTestMember({
      profile: { freeTimeSlots: ['mon-morning', 'sun-afternoon'] },
    });
    const viewer = await createViewer({ profile: { freeTimeSlots: ['sun-afternoon'] } });
    const readSlots = async () => (await getProfile(viewer, member)).sharedFreeTimeSlots;
    expect(await readSlots()).toEqual([]);

    const matchId = await server.createMatch(member, viewer);
    expect(await readSlots()).toEqual(['sun-afternoon']);

    await server.callOperation(member, 'closeMatch', { matchId });
    expect(await readSlots()).toEqual([]);
  });

  test('reports a pending like to each side', async () => {
    const [member, viewer] = [await server.createTestMember(), await createViewer()];
    await server.sendLike(member, viewer);

    expect((await getProfile(viewer, member)).likeState).toBe('received');
    expect((await getProfile(member, viewer)).likeState).toBe('sent');
  });

  test('previews the own profile as a verified member gets it', async () => {
    const member = await server.createTestMember({
      childDetailsAudience: 'matches',
      photoReviews: ['approved', 'pending'],
      profile: { ...CHILD_DETAILS, intro: 'Call 090-1234-5678' },
    });

    expect(await getProfile(member, member)).toEqual({
      ...(await getProfile(await createViewer(), member)),
      isSelf: true,
    });
  });
});

describe('child details', () => {
  test.each([
    ['verified', 'none'],
    ['matches', 'approved'],
  ])('for audience %s are withheld from a viewer with idStatus %s', async (audience, idStatus) => {
    const member = await server.createTestMember({
      childDetailsAudience: audience,
      profile: CHILD_DETAILS,
    });

    expect(await getProfile(await createViewer({ idStatus }), member)).toMatchObject({
      childrenCount: 2,
      childrenAges: [],
      childPersonality: null,
      withheldFields: { childrenAges: audience, childPersonality: audience },
    });
  });

  test('are shown to a verified viewer by default', async () => {
    const member = await server.createTestMember({ profile: CHILD_DETAILS });

    expect(await getProfile(await createViewer(), member)).toMatchObject(CHILD_DETAILS);
  });

  test('are shown to a match after the parent restricts them to matches', async () => {
    const member = await server.createTestMember({ profile: CHILD_DETAILS });
    const viewer = await createViewer();
    await server.callOperation(member, 'updatePrivacySettings', {
      childDetailsAudience: 'matches',
    });
    expect((await getProfile(viewer, member)).childPersonality).toBeNull();

    await server.createMatch(member, viewer);

    expect(await getProfile(viewer, member)).toMatchObject(CHILD_DETAILS);
  });
});

describe('visibility', () => {
  const unavailableError = { errorCode: 'memberUnavailable' };

  test.each([
    { status: 'suspended' },
    { status: 'removed' },
    { status: 'deleting' },
    { role: 'moderator' },
    { onboardingStep: 'verification' },
    { visibility: 'private' },
    { visibility: 'verified' },
  ])('hides a member with %j from an unverified viewer', async (overrides) => {
    const member = await server.createTestMember(overrides);

    const result = getProfile(await createViewer({ idStatus: 'pending' }), member);

    await expect(result).rejects.toMatchObject(unavailableError);
  });

  test('answers for an unknown id as for a hidden member', async () => {
    const result = getProfile(await createViewer(), { uid: 'unknown' });

    await expect(result).rejects.toMatchObject(unavailableError);
  });

  test('hides both members of a block from each other', async () => {
    const [member, viewer] = [await server.createTestMember(), await createViewer()];
    await server.callOperation(member, 'blockMember', { memberId: viewer.uid });

    await expect(getProfile(viewer, member)).rejects.toMatchObject(unavailableError);
    await expect(getProfile(member, viewer)).rejects.toMatchObject(unavailableError);
  });

  test('shows a private member from their like until the match is closed', async () => {
    const member = await server.createTestMember({ visibility: 'private' });
    const viewer = await createViewer();
    await server.sendLike(member, viewer);
    expect((await getProfile(viewer, member)).id).toBe(member.uid);

    const { match } = await server.sendLike(viewer, member);
    expect((await getProfile(viewer, member)).matchId).toBe(match.matchId);

    await server.callOperation(member, 'closeMatch', { matchId: match.matchId });
    await expect(getProfile(viewer, member)).rejects.toMatchObject(unavailableError);
  });
});

test.each(['verified', 'matches'])(
  'a match whose ID approval is revoked loses child details meant for %s',
  async (childDetailsAudience) => {
    const member = await server.createTestMember({ childDetailsAudience, profile: CHILD_DETAILS });
    const viewer = await createViewer();
    await server.createMatch(member, viewer);
    await server.firestore.doc(`users/${viewer.uid}`).update({ idStatus: 'rejected' });

    expect(await getProfile(viewer, member)).toMatchObject({
      childrenAges: [],
      childPersonality: null,
      withheldFields: { childrenAges: 'verified', childPersonality: 'verified' },
    });
  },
);
