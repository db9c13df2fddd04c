import { MINUTE_MS } from '../../domain/durations.js';
import { OperationError } from '../../domain/errors.js';
import { leaveAllCommunities } from '../communities/memberships.js';
import { readMemberEmail } from '../members/authUsers.js';
import { getMemberIndexReference } from '../members/memberSearchIndex.js';
import { getReportCaseReference } from '../safety/reportCases.js';
import { getBannedEmailReference, writeEmailBan } from '../security/bannedEmails.js';
import {
  anonymizeReports,
  eraseChats,
  eraseFiles,
  eraseOwnDocuments,
  eraseReferences,
} from './erasureSteps.js';
import { getErasureReference } from './getErasureReference.js';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

/** Hides the member and stops their writes, in one transaction. */
async function beginErasure(context, memberId, deletedEmail) {
  const { firestore, now } = context;
  const email = deletedEmail ?? (await readMemberEmail(context, memberId));
  await firestore.runTransaction(async (transaction) => {
    const [user, reportCase] = await transaction.getAll(
      firestore.doc(`users/${memberId}`),
      getReportCaseReference(firestore, memberId),
    );
    if (!user.exists || user.get('status') === 'deleting') return;

    if (user.get('status') !== 'active') writeEmailBan(context, transaction, { memberId, email });
    // Kept until the case is decided, so that a sanction can still ban the address.
    if (reportCase.exists && email) {
      transaction.update(reportCase.ref, { emailHash: getBannedEmailReference(context, email).id });
    }
    transaction
      .update(user.ref, { status: 'deleting', isRemovalPending: false })
      .delete(getMemberIndexReference(firestore, memberId))
      .set(getErasureReference(firestore, memberId), { startedAt: now });
  });
}

async function deleteAuthUser({ auth }, memberId) {
  try {
    await auth.deleteUser(memberId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

const ERASURE_STEPS = [
  eraseChats,
  leaveAllCommunities,
  eraseFiles,
  anonymizeReports,
  eraseReferences,
  eraseOwnDocuments,
  deleteAuthUser,
];

/**
 * Erases everything about a member. Every step is safe to repeat, so a retry finishes the work.
 * `deletedEmail` is the address of an Auth record that is already deleted.
 */
export async function eraseMember(context, memberId, deletedEmail) {
  await beginErasure(context, memberId, deletedEmail);
  for (const runStep of ERASURE_STEPS) await runStep(context, memberId);
  await getErasureReference(context.firestore, memberId).delete();
}

export async function eraseMemberData(context) {
  const { caller, now } = context;
  const isRecentSignIn = now.getTime() - caller.token.auth_time * 1000 <= RECENT_SIGN_IN_MS;
  if (!isRecentSignIn && caller.user?.status !== 'deleting') {
    throw new OperationError(
      'recentSignInRequired',
      `auth_time must be at most ${RECENT_SIGN_IN_MS} ms ago`,
    );
  }
  await eraseMember(context, caller.uid);
}
