import {
  ID_REJECT_REASONS,
  PHOTO_REJECT_REASONS,
  PROPOSAL_REJECT_REASONS,
  SANCTION_REASONS,
} from '@hidamari/functions/domain/enums.js';

// An action with `reasonCodes` is confirmed by choosing its reason, which keeps it to two taps.
const DEFINITIONS = {
  approveId: { operation: 'decideIdSubmission', decision: 'approved', needsConfirmation: true },
  rejectId: {
    operation: 'decideIdSubmission',
    decision: 'rejected',
    reasonCodes: ID_REJECT_REASONS,
  },
  revokeIdApproval: { operation: 'revokeIdApproval', reasonCodes: ID_REJECT_REASONS },

  approvePhoto: { operation: 'decidePhoto', decision: 'approved' },
  rejectPhoto: {
    operation: 'decidePhoto',
    decision: 'rejected',
    reasonCodes: PHOTO_REJECT_REASONS,
  },
  takeDownPhoto: { operation: 'takeDownPhoto', reasonCodes: PHOTO_REJECT_REASONS },
  clearProfileText: { operation: 'clearProfileText', reasonCodes: SANCTION_REASONS },

  approveProposal: { operation: 'decideCommunityProposal', decision: 'approved' },
  rejectProposal: {
    operation: 'decideCommunityProposal',
    decision: 'rejected',
    reasonCodes: PROPOSAL_REJECT_REASONS,
  },

  dismissReports: { operation: 'decideReportCase', decision: 'dismissed', needsConfirmation: true },
  actionReports: { operation: 'decideReportCase', decision: 'actioned', needsConfirmation: true },

  suspendMember: { operation: 'suspendMember', reasonCodes: SANCTION_REASONS, isDestructive: true },
  removeMember: { operation: 'removeMember', reasonCodes: SANCTION_REASONS, isDestructive: true },
  reinstateMember: { operation: 'reinstateMember', needsConfirmation: true },

  grantModerator: { operation: 'setModeratorRole', needsConfirmation: true },
  revokeModerator: { operation: 'setModeratorRole', needsConfirmation: true, isDestructive: true },
};

/**
 * Describes one thing that a moderator can do. `name` selects the texts under
 * `moderation.actions`, and `subjectName` is the nickname or community name that they mention.
 */
export function createAction(name, subjectName, input, overrides) {
  const { decision, ...definition } = { ...DEFINITIONS[name], ...overrides };
  return { ...definition, name, subjectName, input: decision ? { ...input, decision } : input };
}

/** The actions on an account that its status, ID status and role allow. */
export function listAccountActions({ id, nickname, status, idStatus, role }) {
  if (status === 'removed') return [];
  const createAccountAction = (name, input) =>
    createAction(name, nickname, { memberId: id, ...input });
  if (role === 'moderator') return [createAccountAction('revokeModerator', { isModerator: false })];
  return [
    status === 'suspended' && createAccountAction('reinstateMember'),
    idStatus === 'approved' && createAccountAction('revokeIdApproval'),
    status === 'active' && createAccountAction('grantModerator', { isModerator: true }),
    status === 'active' && createAccountAction('suspendMember'),
    createAccountAction('removeMember'),
  ].filter(Boolean);
}

/** By action name. The audit log uses the same names. */
export const ACTION_APPEARANCES = {
  approveId: { icon: 'shield-checkmark', tone: 'success' },
  rejectId: { icon: 'shield', tone: 'warning' },
  revokeIdApproval: { icon: 'shield', tone: 'warning' },
  approvePhoto: { icon: 'image', tone: 'success' },
  rejectPhoto: { icon: 'image', tone: 'warning' },
  takeDownPhoto: { icon: 'eye-off', tone: 'warning' },
  clearProfileText: { icon: 'backspace', tone: 'warning' },
  approveProposal: { icon: 'people', tone: 'success' },
  rejectProposal: { icon: 'people', tone: 'warning' },
  dismissReports: { icon: 'thumbs-up', tone: 'tint' },
  actionReports: { icon: 'checkmark-done', tone: 'tint' },
  suspendMember: { icon: 'pause-circle', tone: 'danger' },
  removeMember: { icon: 'ban', tone: 'danger' },
  reinstateMember: { icon: 'play-circle', tone: 'success' },
  grantModerator: { icon: 'key', tone: 'tint' },
  revokeModerator: { icon: 'key', tone: 'warning' },
  eraseMember: { icon: 'trash', tone: 'neutral' },
};
