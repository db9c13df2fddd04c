import { FieldValue } from 'firebase-admin/firestore';

import { closeMemberMatches } from '../chat/closeMatch.js';
import { leaveAllCommunities } from '../communities/memberships.js';
import { ignoreNotFound } from '../database/ignoreNotFound.js';
import { drainQuery } from '../database/queries.js';
import { readMemberEmail } from '../members/authUsers.js';
import { writeUserChanges } from '../members/memberSearchIndex.js';
import { createMemberBansQuery, writeEmailBan } from '../security/bannedEmails.js';
import { createPendingIdSubmissionsQuery, removeIdImages } from '../verification/idSubmissions.js';
import { writeAuditEntry } from './auditLog.js';
import { createPendingPhotosQuery } from './photoReview.js';
import { assertUndecided, readTargetSources } from './targets.js';

/** By the resulting status: the statuses that it can follow, and the audit action. */
export const SANCTIONS = {
  suspended: { previousStatuses: ['active'], action: 'suspendMember' },
  removed: { previousStatuses: ['active', 'suspended'], action: 'removeMember' },
};

/** Hides the member and bans their address. A removal continues in `finishRemoval`. */
export function writeSanction(context, transaction, { sources, email, status, reason }) {
  const { memberId } = sources;
  writeUserChanges(context.firestore, transaction, sources, {
    status,
    statusReason: reason,
    ...(status === 'removed' && { isRemovalPending: true }),
  });
  writeEmailBan(context, transaction, { memberId, email });
  writeAuditEntry(context, transaction, {
    action: SANCTIONS[status].action,
    targetId: memberId,
    reason,
  });
}

async function withdrawPendingReviews(context, memberId) {
  const { firestore, now } = context;
  const submissions = await createPendingIdSubmissionsQuery(firestore)
    .where('userId', '==', memberId)
    .get();
  for (const submission of submissions.docs) {
    await removeIdImages(context, submission);
    await submission.ref.update({ decision: 'rejected', decidedAt: now });
  }
  await drainQuery(
    createPendingPhotosQuery(firestore).where('userId', '==', memberId),
    (batch, photo) => batch.update(photo.ref, { review: 'rejected' }),
  );
}

/** The steps of a removal that do not fit its transaction. Maintenance repeats them if they stop. */
export async function finishRemoval(context, memberId) {
  const { firestore, auth } = context;
  await auth.updateUser(memberId, { disabled: true });
  await auth.revokeRefreshTokens(memberId);
  await closeMemberMatches(firestore, memberId);
  await leaveAllCommunities(context, memberId);
  await withdrawPendingReviews(context, memberId);
  await ignoreNotFound(
    firestore.doc(`users/${memberId}`).update({ isRemovalPending: FieldValue.delete() }),
  );
}

async function sanctionMember(context, { memberId, reason }, status) {
  const email = await readMemberEmail(context, memberId);
  await context.firestore.runTransaction(async (transaction) => {
    const sources = await readTargetSources(context, transaction, memberId);
    assertUndecided('status', sources.user.status, SANCTIONS[status].previousStatuses);
    writeSanction(context, transaction, { sources, email, status, reason });
  });
}

export function suspendMember(context, input) {
  return sanctionMember(context, input, 'suspended');
}

export async function removeMember(context, input) {
  await sanctionMember(context, input, 'removed');
  await finishRemoval(context, input.memberId);
}

/** Lifts a suspension. A removal is final. */
export function reinstateMember(context, { memberId }) {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const sources = await readTargetSources(context, transaction, memberId);
    const bans = await transaction.get(createMemberBansQuery(firestore, memberId));
    assertUndecided('status', sources.user.status, ['suspended']);
    writeUserChanges(firestore, transaction, sources, { status: 'active', statusReason: null });
    for (const ban of bans.docs) transaction.delete(ban.ref);
    writeAuditEntry(context, transaction, { action: 'reinstateMember', targetId: memberId });
  });
}
