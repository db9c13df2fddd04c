import { apiOperations } from '@hidamari/functions/src/api/apiOperations.js';
import { uploadOperations } from '@hidamari/functions/src/api/uploadOperations.js';

import { createTestServer } from '../support/server/createTestServer.js';

const server = createTestServer();
afterAll(() => server.close());

// Listed here, not read from the operation tables, so that a changed access level fails this test.
const OPERATIONS_BY_AUDIENCE = {
  signedIn: ['createMember', 'eraseMemberData'],
  registered: ['getChatPartners', 'markMessagesRead'],
  member: [
    'applyReceipt',
    'blockMember',
    'closeMatch',
    'completeOnboardingStep',
    'createPhoto',
    'createReport',
    'deletePhoto',
    'getLikeSummary',
    'getMemberProfile',
    'joinCommunity',
    'leaveCommunity',
    'listCommunityMembers',
    'listOwnCommunityProposals',
    'listOwnPhotos',
    'listReceivedLikes',
    'listSentLikes',
    'reorderPhotos',
    'searchMembers',
    'setChatMuted',
    'setPinnedCommunities',
    'skipLike',
    'submitIdDocuments',
    'unblockMember',
    'updateBasicInfo',
    'updatePrivacySettings',
  ],
  verified: ['createCommunityProposal', 'createLike'],
  moderator: [
    'clearProfileText',
    'decideCommunityProposal',
    'decideIdSubmission',
    'decidePhoto',
    'decideReportCase',
    'findMembers',
    'getModeratedMember',
    'getModerationCounts',
    'listAuditLog',
    'listCommunityProposals',
    'listIdSubmissions',
    'listPendingPhotos',
    'listReportCases',
    'reinstateMember',
    'removeMember',
    'revokeIdApproval',
    'setModeratorRole',
    'suspendMember',
    'takeDownPhoto',
  ],
};
const AUDIENCES = Object.keys(OPERATIONS_BY_AUDIENCE);

// The guard checks access before the schema, so `invalidInput` means that the caller was admitted.
const MALFORMED_INPUT = 'not an object';
const ADMITTED = 'invalidInput';

const refuseFrom = (firstAudience, errorCode) =>
  Object.fromEntries(
    AUDIENCES.slice(AUDIENCES.indexOf(firstAudience)).map((audience) => [audience, errorCode]),
  );
const createMember = (overrides) => server.createTestMember(overrides);
const NOT_A_MODERATOR = { moderator: 'permissionDenied' };

// [title, createCaller, errorCode by audience]
const CALLER_CASES = [
  ['a signed-out caller', () => null, refuseFrom('signedIn', 'signInRequired')],
  [
    'an unregistered account',
    () => server.createAuthUser(),
    refuseFrom('registered', 'registrationRequired'),
  ],
  [
    'an unverified member',
    () => createMember({ idStatus: 'pending' }),
    { ...NOT_A_MODERATOR, verified: 'idVerificationRequired' },
  ],
  [
    'a suspended member',
    () => createMember({ status: 'suspended' }),
    refuseFrom('member', 'accountSuspended'),
  ],
  [
    'a removed member',
    () => createMember({ status: 'removed' }),
    refuseFrom('signedIn', 'accountUnavailable'),
  ],
  [
    'a member being erased',
    () => createMember({ status: 'deleting' }),
    refuseFrom('member', 'accountUnavailable'),
  ],
  ['an ordinary member', () => createMember(), NOT_A_MODERATOR],
  [
    'a member with a stale moderator claim',
    async () => ({ ...(await createMember()), claims: { role: 'moderator' } }),
    NOT_A_MODERATOR,
  ],
  [
    'a moderator without the claim',
    async () => ({ ...(await createMember({ role: 'moderator' })), claims: {} }),
    NOT_A_MODERATOR,
  ],
  [
    'a suspended moderator',
    () => createMember({ role: 'moderator', status: 'suspended' }),
    refuseFrom('member', 'accountSuspended'),
  ],
  ['a moderator', () => createMember({ role: 'moderator' }), {}],
];

test('the table lists every operation once', () => {
  expect(Object.values(OPERATIONS_BY_AUDIENCE).flat().sort()).toEqual(
    Object.keys({ ...apiOperations, ...uploadOperations }).sort(),
  );
});

test.each(CALLER_CASES)(
  'every operation admits or refuses %s',
  async (_title, createCaller, errorCodes) => {
    const caller = await createCaller();
    const outcomes = {};
    const expectedOutcomes = {};
    for (const [audience, operations] of Object.entries(OPERATIONS_BY_AUDIENCE)) {
      for (const operation of operations) {
        expectedOutcomes[operation] = errorCodes[audience] ?? ADMITTED;
        outcomes[operation] = await server
          .callOperation(caller, operation, MALFORMED_INPUT)
          .catch(({ errorCode }) => errorCode);
      }
    }

    expect(outcomes).toEqual(expectedOutcomes);
  },
);
