import * as v from 'valibot';

import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { MINUTE_MS } from '../../domain/durations.js';
import { runOperation } from './runOperation.js';

const server = setUpTestServer();

function callGuard(member, { operation = 'testOperation', input, ...definition } = {}) {
  const testOperation = {
    access: 'member',
    schema: v.object({}),
    handler: (context, parsedInput) => ({ parsedInput }),
    ...definition,
  };
  return runOperation({
    operations: { testOperation },
    dependencies: server.createContext(),
    authData: member && { uid: member.uid, token: { ...member.claims } },
    operation,
    input,
    now: server.getNow(),
  });
}

async function listOutcomesByAccess(member) {
  const accessLevels = ['signedIn', 'registered', 'member', 'verified', 'moderator'];
  return Promise.all(
    accessLevels.map((access) =>
      callGuard(member, { access }).then(
        () => 'ok',
        ({ errorCode }) => errorCode,
      ),
    ),
  );
}

describe('access levels', () => {
  test('refuses a signed-out caller at every level', async () => {
    expect(await listOutcomesByAccess(null)).toEqual(Array(5).fill('signInRequired'));
  });

  test('admits a caller without a user document only to signedIn', async () => {
    expect(await listOutcomesByAccess(await server.createAuthUser())).toEqual([
      'ok',
      ...Array(4).fill('registrationRequired'),
    ]);
  });

  test.each([
    [{ status: 'removed' }, Array(5).fill('accountUnavailable')],
    [{ status: 'deleting' }, ['ok', 'ok', ...Array(3).fill('accountUnavailable')]],
    [{ status: 'suspended' }, ['ok', 'ok', ...Array(3).fill('accountSuspended')]],
    [{ idStatus: 'pending' }, ['ok', 'ok', 'ok', 'idVerificationRequired', 'permissionDenied']],
    [{ idStatus: 'approved' }, ['ok', 'ok', 'ok', 'ok', 'permissionDenied']],
    [{ role: 'moderator' }, Array(5).fill('ok')],
  ])('decides each level for a member with %j', async (overrides, expectedOutcomes) => {
    const member = await server.createTestMember(overrides);

    expect(await listOutcomesByAccess(member)).toEqual(expectedOutcomes);
  });

  test.each([
    ['a revoked role with an old claim', 'member', { role: 'moderator' }],
    ['a role without the claim', 'moderator', {}],
  ])('refuses %s at the moderator level', async (_, role, claims) => {
    const member = await server.createTestMember({ role });

    await expect(callGuard({ ...member, claims }, { access: 'moderator' })).rejects.toMatchObject({
      errorCode: 'permissionDenied',
    });
  });
});

describe('input', () => {
  test.each(['missing', 'constructor', null])(
    'refuses the operation name %j',
    async (operation) => {
      await expect(callGuard(await server.createTestMember(), { operation })).rejects.toMatchObject(
        {
          errorCode: 'notFound',
        },
      );
    },
  );

  test('reports the path and code of each invalid field', async () => {
    const schema = v.object({ name: v.string('nameRequired'), tags: v.array(v.string()) });

    const result = callGuard(await server.createTestMember(), {
      schema,
      input: { name: 1, tags: [2] },
    });

    await expect(result).rejects.toMatchObject({
      errorCode: 'invalidInput',
      details: {
        issues: [
          { path: 'name', code: 'nameRequired' },
          { path: 'tags.0', code: 'invalid' },
        ],
      },
    });
  });

  test('passes no unknown key to the handler', async () => {
    const result = await callGuard(await server.createTestMember(), { input: { role: 'x' } });

    expect(result).toEqual({ parsedInput: {} });
  });
});

describe('rate limits', () => {
  async function exhaustReportLimit(member) {
    for (let callIndex = 0; callIndex < 10; callIndex++) {
      await callGuard(member, { rateLimit: 'reports' });
    }
  }

  test('refuses the call past the limit and names the limit', async () => {
    const member = await server.createTestMember();
    await exhaustReportLimit(member);

    await expect(callGuard(member, { rateLimit: 'reports' })).rejects.toMatchObject({
      errorCode: 'reportRateLimited',
      details: { limit: 10 },
    });
  });

  test('starts a new count in the next window and drops the old one', async () => {
    const member = await server.createTestMember();
    await exhaustReportLimit(member);
    server.setNow('2027-01-16T00:00:00+09:00');

    await callGuard(member, { rateLimit: 'reports' });

    const { countsByWindow } = await server.readDocument(`rateLimits/${member.uid}_reports`);
    expect(Object.values(countsByWindow)).toEqual([1]);
  });
});

describe('lastActiveAt', () => {
  const readLastActiveMs = async (path) =>
    (await server.readDocument(path)).lastActiveAt.toMillis();

  test('is not written again within 10 minutes', async () => {
    const member = await server.createTestMember();
    const createdAtMs = server.getNow().getTime();
    server.advanceClock(10 * MINUTE_MS - 1);

    await callGuard(member);

    expect(await readLastActiveMs(`users/${member.uid}`)).toBe(createdAtMs);
  });

  test('is written to the user and the search index after 10 minutes', async () => {
    const member = await server.createTestMember();
    server.advanceClock(10 * MINUTE_MS);

    await callGuard(member);

    const nowMs = server.getNow().getTime();
    expect(await readLastActiveMs(`users/${member.uid}`)).toBe(nowMs);
    expect(await readLastActiveMs(`memberSearchIndex/${member.uid}`)).toBe(nowMs);
  });

  test('does not recreate a deleted index entry', async () => {
    const member = await server.createTestMember();
    await server.firestore.doc(`memberSearchIndex/${member.uid}`).delete();
    server.advanceClock(10 * MINUTE_MS);

    await callGuard(member);

    expect(await server.readCollection('memberSearchIndex')).toEqual([]);
  });
});
