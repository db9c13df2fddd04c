import { PROPOSAL_COVER_ART_NAMES } from '../../../functions/domain/communityCovers.js';
import { TEST_REGISTRATION } from './createTestMember.js';
import { SANCTION_REASON } from './safetyFixtures.js';

const UUID = '00000000-0000-4000-8000-000000000000';

/** Returns an input that each operation's schema accepts, with every field that it takes. */
export function createValidInputs({ memberId, matchId, communityId, imageBase64 }) {
  const { gender, birthDate, nickname, prefecture, eligibility } = TEST_REGISTRATION;
  const pageInput = { cursor: null };
  const sanctionInput = { memberId, reason: SANCTION_REASON };
  const rejection = { decision: 'rejected', reason: { code: 'other', note: 'Note' } };
  const cover = { art: PROPOSAL_COVER_ART_NAMES[0], gradientIndex: 0 };

  return {
    applyReceipt: { receipt: 'receipt' },
    blockMember: { memberId },
    clearProfileText: { ...sanctionInput, fields: ['intro'] },
    closeMatch: { matchId },
    completeOnboardingStep: { step: 'photos' },
    createCommunityProposal: {
      proposalId: UUID,
      name: 'Name',
      description: 'Text',
      category: 'hobby',
      cover,
    },
    createLike: { memberId },
    createMember: TEST_REGISTRATION,
    createPhoto: { photoId: UUID, imageBase64, replacedPhotoId: null },
    createReport: {
      reportId: UUID,
      memberId,
      matchId,
      reason: 'spam',
      note: null,
      shouldBlock: true,
    },
    decideCommunityProposal: { proposalId: UUID, ...rejection, community: null },
    decideIdSubmission: { submissionId: UUID, ...rejection },
    decidePhoto: { photoId: UUID, ...rejection },
    decideReportCase: { ...sanctionInput, decision: 'removed', reportIds: [UUID] },
    deletePhoto: { photoId: UUID },
    eraseMemberData: {},
    findMembers: { query: 'Aoi', ...pageInput },
    getChatPartners: { memberIds: [memberId] },
    getLikeSummary: {},
    getMemberProfile: { memberId },
    getModeratedMember: { memberId },
    getModerationCounts: {},
    joinCommunity: { communityId },
    leaveCommunity: { communityId },
    listAuditLog: pageInput,
    listCommunityMembers: { communityId, ...pageInput },
    listCommunityProposals: pageInput,
    listIdSubmissions: pageInput,
    listOwnCommunityProposals: pageInput,
    listOwnPhotos: {},
    listPendingPhotos: pageInput,
    listReceivedLikes: pageInput,
    listReportCases: pageInput,
    listSentLikes: pageInput,
    markMessagesRead: { matchId },
    reinstateMember: { memberId },
    removeMember: sanctionInput,
    reorderPhotos: { photoIds: [UUID] },
    revokeIdApproval: { memberId, reason: rejection.reason },
    searchMembers: { filters: {}, ...pageInput },
    setChatMuted: { matchId, isMuted: true },
    setModeratorRole: { memberId, isModerator: true },
    setPinnedCommunities: { communityIds: [communityId] },
    skipLike: { memberId },
    submitIdDocuments: {
      submissionId: UUID,
      documentType: 'passport',
      documentBase64: imageBase64,
      selfieBase64: imageBase64,
    },
    suspendMember: sanctionInput,
    takeDownPhoto: { photoId: UUID, reason: rejection.reason },
    unblockMember: { memberId },
    updateBasicInfo: { gender, birthDate, nickname, prefecture, eligibility },
    updatePrivacySettings: { visibility: 'private', childDetailsAudience: 'matches' },
  };
}
