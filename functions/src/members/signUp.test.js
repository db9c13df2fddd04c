import { TEST_REGISTRATION } from '../../../test/support/server/createTestMember.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { getBannedEmailReference } from '../security/bannedEmails.js';

const server = setUpTestServer();

const registerMember = (authUser, fields) =>
  server.callOperation(authUser, 'createMember', { ...TEST_REGISTRATION, ...fields });

describe('createMember', () => {
  test('creates an unverified member whom nobody can see yet', async () => {
    const authUser = await server.createAuthUser();

    await registerMember(authUser, { nickname: ' アオイ ', livesWithChildren: true });

    const { uid } = authUser;
    expect(await server.readDocument(`users/${uid}`)).toMatchObject({
      authSubject: uid,
      nickname: 'アオイ',
      nicknameKey: 'あおい',
      idStatus: 'none',
      onboardingStep: 'photos',
      visibility: null,
    });
    expect(await server.readDocument(`profiles/${uid}`)).toMatchObject({
      childrenCount: null,
      livesWithChildren: true,
    });
    expect(await server.readDocument(`settings/${uid}`)).toMatchObject({ language: 'en' });
    expect(await server.readCollection('memberSearchIndex')).toEqual([]);
  });

  test('gives an open member no children', async () => {
    const authUser = await server.createAuthUser();

    await registerMember(authUser, { eligibility: 'open', livesWithChildren: true });

    expect(await server.readDocument(`profiles/${authUser.uid}`)).toMatchObject({
      childrenCount: 0,
      livesWithChildren: null,
    });
  });

  test('ignores a role or idStatus in the input', async () => {
    const authUser = await server.createAuthUser();

    await registerMember(authUser, { role: 'moderator', idStatus: 'approved' });

    expect(await server.readCollection('users')).toMatchObject([
      { role: 'member', idStatus: 'none' },
    ]);
  });

  test('changes nothing when repeated', async () => {
    const member = await server.createTestMember();
    const expectedUser = await server.readDocument(`users/${member.uid}`);

    await registerMember(member, { gender: 'male' });

    expect(await server.readDocument(`users/${member.uid}`)).toEqual(expectedUser);
  });

  test.each([
    [{ acceptsChildren: false }, 'acceptsChildrenRequired'],
    [{ hasAcceptedTerms: false }, 'termsRequired'],
    [{ birthDate: '2009-06-01' }, 'birthDateUnderAge'],
    [{ nickname: '\u3000' }, 'nicknameRequired'],
  ])('refuses %j and stores nothing', async (fields, code) => {
    await expect(registerMember(await server.createAuthUser(), fields)).rejects.toMatchObject({
      errorCode: 'invalidInput',
      details: { issues: [{ code }] },
    });
    expect(await server.firestore.listCollections()).toEqual([]);
  });

  test('accepts a member from 00:00 JST on the 18th birthday', async () => {
    const authUser = await server.createAuthUser();
    const fields = { birthDate: '2009-01-16' };
    server.setNow('2027-01-15T23:59:59+09:00');
    await expect(registerMember(authUser, fields)).rejects.toThrow('birthDateUnderAge');

    server.advanceClock(1000);
    await registerMember(authUser, fields);

    expect(await server.readCollection('users')).toHaveLength(1);
  });

  test('refuses a banned address and deletes its new Auth record', async () => {
    const authUser = await server.createAuthUser();
    await getBannedEmailReference(server, ` ${authUser.email.toUpperCase()}`).set({});

    await expect(registerMember(authUser)).rejects.toMatchObject({
      errorCode: 'accountUnavailable',
    });
    await expect(server.auth.getUser(authUser.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('refuses a token whose Auth record was deleted', async () => {
    const authUser = await server.createAuthUser();
    await server.auth.deleteUser(authUser.uid);

    await expect(registerMember(authUser)).rejects.toMatchObject({
      errorCode: 'accountUnavailable',
    });
    expect(await server.readCollection('users')).toEqual([]);
  });
});

describe('completeOnboardingStep', () => {
  const completeStep = (member, step) =>
    server.callOperation(member, 'completeOnboardingStep', { step });

  test('lists the member only after the last step', async () => {
    const member = await server.createTestMember({ onboardingStep: 'photos' });
    for (const step of ['photos', 'profile', 'communities']) await completeStep(member, step);
    expect(await server.readCollection('memberSearchIndex')).toEqual([]);

    expect(await completeStep(member, 'verification')).toEqual({ onboardingStep: 'done' });

    expect(await server.readCollection('memberSearchIndex')).toMatchObject([{ id: member.uid }]);
  });

  test.each([
    ['photos', { photoReviews: [] }, 'photoRequired'],
    ['profile', { visibility: null }, 'visibilityRequired'],
    ['verification', { photoReviews: [] }, 'photoRequired'],
    ['verification', { visibility: null }, 'visibilityRequired'],
  ])('refuses the step %s for a member with %j', async (step, overrides, errorCode) => {
    const member = await server.createTestMember({ onboardingStep: 'photos', ...overrides });

    await expect(completeStep(member, step)).rejects.toMatchObject({ errorCode });
  });

  test('does not move back when an earlier step is completed again', async () => {
    const member = await server.createTestMember({ onboardingStep: 'verification' });

    expect(await completeStep(member, 'photos')).toEqual({ onboardingStep: 'verification' });
  });
});
