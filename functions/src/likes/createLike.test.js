import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { createPairId } from '../../domain/pairId.js';

const server = setUpTestServer();

const createWoman = (overrides) => server.createTestMember(overrides);
const createMan = (overrides) => server.createTestMember({ gender: 'male', ...overrides });
const createMen = (count) => Promise.all(Array.from({ length: count }, () => createMan()));
const listPushTypes = ({ uid }) =>
  server.pushService.listSent(uid).map(({ payload }) => payload.type);

describe('a first like', () => {
  test('is stored, counted and notified', async () => {
    const [sender, recipient] = [await createWoman(), await createMan()];

    const result = await server.sendLike(sender, recipient);

    expect(result).toEqual({ remainingLikeCount: 29, match: null });
    expect(await server.readCollection('likes')).toMatchObject([
      { fromId: sender.uid, toId: recipient.uid },
    ]);
    expect(listPushTypes(recipient)).toEqual(['like']);
  });

  test('neither counts nor notifies when repeated', async () => {
    const [sender, recipient] = [await createWoman(), await createMan()];
    await server.sendLike(sender, recipient);

    const result = await server.sendLike(sender, recipient);

    expect(result.remainingLikeCount).toBe(29);
    expect(listPushTypes(recipient)).toEqual(['like']);
  });

  test('sends no push to a recipient who may not see the sender', async () => {
    const sender = await createWoman({ visibility: 'verified' });
    const recipient = await createMan({ idStatus: 'none' });

    await server.sendLike(sender, recipient);

    expect(listPushTypes(recipient)).toEqual([]);
  });

  test.each([
    [{ idStatus: 'none' }, {}, 'idVerificationRequired'],
    [{ idStatus: 'pending' }, {}, 'idVerificationRequired'],
    [{ onboardingStep: 'verification' }, {}, 'permissionDenied'],
    [{ role: 'moderator' }, {}, 'permissionDenied'],
    [{}, { gender: 'female' }, 'permissionDenied'],
    [{}, { status: 'suspended' }, 'memberUnavailable'],
    [{}, { visibility: 'private' }, 'memberUnavailable'],
  ])('from %j to %j is refused with %s', async (senderFields, recipientFields, errorCode) => {
    const [sender, recipient] = [await createWoman(senderFields), await createMan(recipientFields)];

    await expect(server.sendLike(sender, recipient)).rejects.toMatchObject({ errorCode });
    expect(await server.readCollection('likes')).toEqual([]);
  });

  test('to oneself is refused', async () => {
    const member = await createWoman();

    await expect(server.sendLike(member, member)).rejects.toMatchObject({
      errorCode: 'permissionDenied',
    });
  });
});

describe('the daily limit', () => {
  test('rejects the 31st like in one JST day and resets at midnight', async () => {
    const sender = await createWoman();
    const [lastRecipient, ...recipients] = await createMen(31);
    server.setNow('2027-01-15T23:59:59+09:00');
    for (const recipient of recipients) await server.sendLike(sender, recipient);

    await expect(server.sendLike(sender, lastRecipient)).rejects.toMatchObject({
      errorCode: 'likeLimitReached',
      details: { limit: 30 },
    });
    server.setNow('2027-01-16T00:00:00+09:00');
    expect((await server.sendLike(sender, lastRecipient)).remainingLikeCount).toBe(29);
  });

  test('stores 30 of 40 simultaneous likes', async () => {
    const sender = await createWoman();
    const recipients = await createMen(40);

    const results = await Promise.allSettled(
      recipients.map((recipient) => server.sendLike(sender, recipient)),
    );

    const failures = results.filter(({ status }) => status === 'rejected');
    expect(failures.map(({ reason }) => reason.errorCode)).toEqual(
      Array(10).fill('likeLimitReached'),
    );
    expect(await server.readCollection('likes')).toHaveLength(30);
  });
});

describe('a mutual like', () => {
  test('returns the partner and what the two share', async () => {
    const woman = await createWoman({
      communityIds: ['camping', 'cooking'],
      profile: { freeTimeSlots: ['mon-morning', 'sun-afternoon'] },
    });
    const man = await createMan({
      communityIds: ['camping'],
      profile: { freeTimeSlots: ['sun-afternoon', 'sat-evening'] },
    });
    await server.sendLike(woman, man);

    const { match } = await server.sendLike(man, woman);

    expect(match).toMatchObject({
      matchId: createPairId(woman.uid, man.uid),
      partner: { id: woman.uid, likeState: 'matched' },
      sharedCommunityIds: ['camping'],
      sharedFreeTimeSlots: ['sun-afternoon'],
    });
  });

  test("appears in both chat lists with the partner's masked nickname", async () => {
    const woman = await createWoman({ nickname: 'Aoi 090-1234-5678' });
    const man = await createMan({ nickname: 'Kenji' });

    const matchId = await server.createMatch(woman, man);

    const summary = { matchId, state: 'active', lastMessage: null, unreadCount: 0 };
    expect(await server.readDocument(`chatSummaries/${woman.uid}_${man.uid}`)).toMatchObject({
      ...summary,
      partnerNickname: 'Kenji',
    });
    expect(await server.readDocument(`chatSummaries/${man.uid}_${woman.uid}`)).toMatchObject({
      ...summary,
      partnerNickname: expect.stringMatching(/^Aoi \D+$/),
    });
  });

  test('in the same instant makes one match and one match push each', async () => {
    const [woman, man] = [await createWoman(), await createMan()];

    await Promise.all([server.sendLike(woman, man), server.sendLike(man, woman)]);

    expect(await server.readCollection('matches')).toHaveLength(1);
    for (const member of [woman, man]) {
      expect(listPushTypes(member).filter((type) => type === 'match')).toHaveLength(1);
    }
  });

  test('returns the same match on a retry, without another push', async () => {
    const [woman, man] = [await createWoman(), await createMan()];
    const matchId = await server.createMatch(woman, man);

    const { match } = await server.sendLike(man, woman);

    expect(match.matchId).toBe(matchId);
    expect(listPushTypes(woman)).toEqual(['match']);
  });

  test('is possible with a private member who liked first', async () => {
    const [woman, man] = [await createWoman({ visibility: 'private' }), await createMan()];

    expect(await server.createMatch(woman, man)).toBe(createPairId(woman.uid, man.uid));
  });

  test('makes no match across a block', async () => {
    const [woman, man] = [await createWoman(), await createMan()];
    await server.sendLike(woman, man);
    await server.callOperation(woman, 'blockMember', { memberId: man.uid });

    await expect(server.sendLike(man, woman)).rejects.toMatchObject({
      errorCode: 'memberUnavailable',
    });
    expect(await server.readCollection('matches')).toEqual([]);
  });

  test('does not reopen a closed match', async () => {
    const [woman, man] = [await createWoman(), await createMan()];
    const matchId = await server.createMatch(woman, man);
    await server.callOperation(woman, 'closeMatch', { matchId });

    const results = [await server.sendLike(woman, man), await server.sendLike(man, woman)];

    expect(results).toMatchObject([{ match: null }, { match: null }]);
    expect((await server.readDocument(`matches/${matchId}`)).state).toBe('closed');
  });
});
