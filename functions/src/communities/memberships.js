import { FieldValue } from 'firebase-admin/firestore';

import { OperationError } from '../../domain/errors.js';
import { MAX_JOINED_COMMUNITY_COUNT } from '../../domain/limits.js';
import { writeUserChanges } from '../members/memberSearchIndex.js';
import { readMemberSources } from '../members/memberSources.js';
import { runCallerTransaction } from '../members/runCallerTransaction.js';

function getMembershipReference(firestore, communityId, memberId) {
  return firestore.doc(`communityMemberships/${communityId}_${memberId}`);
}

// Transactions never read the community, so simultaneous joins do not contend for its lock.
function incrementMemberCount(firestore, transaction, communityId, difference) {
  transaction.update(firestore.doc(`communities/${communityId}`), {
    memberCount: FieldValue.increment(difference),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/**
 * Runs `buildChanges(user, transaction)` on the caller's current user document, applies the changes
 * that it returns, if any, and resolves to the resulting lists.
 */
function updateOwnCommunities(context, buildChanges) {
  return runCallerTransaction(context, async (transaction, sources) => {
    const changes = buildChanges(sources.user, transaction);
    if (changes) writeUserChanges(context.firestore, transaction, sources, changes);
    const { communityIds, pinnedCommunityIds } = { ...sources.user, ...changes };
    return { communityIds, pinnedCommunityIds };
  });
}

async function readMemberCount(firestore, communityId) {
  const community = await firestore.doc(`communities/${communityId}`).get();
  if (!community.exists) {
    throw new OperationError('notFound', `communityId '${communityId}' does not exist`);
  }
  return community.get('memberCount');
}

/** Like `updateOwnCommunities`, for an existing community, and with its resulting memberCount. */
async function updateMembership(context, communityId, buildChanges) {
  await readMemberCount(context.firestore, communityId);
  const lists = await updateOwnCommunities(context, buildChanges);
  return { ...lists, memberCount: await readMemberCount(context.firestore, communityId) };
}

export function joinCommunity(context, { communityId }) {
  const { firestore, caller, now } = context;
  return updateMembership(context, communityId, ({ communityIds }, transaction) => {
    if (communityIds.includes(communityId)) return null;
    if (communityIds.length >= MAX_JOINED_COMMUNITY_COUNT) {
      throw new OperationError(
        'communityLimitReached',
        `communityIds must have at most ${MAX_JOINED_COMMUNITY_COUNT} entries`,
        { limit: MAX_JOINED_COMMUNITY_COUNT },
      );
    }
    transaction.set(getMembershipReference(firestore, communityId, caller.uid), {
      communityId,
      userId: caller.uid,
      joinedAt: now,
    });
    incrementMemberCount(firestore, transaction, communityId, 1);
    return { communityIds: [...communityIds, communityId] };
  });
}

export function leaveCommunity(context, { communityId }) {
  const { firestore, caller } = context;
  return updateMembership(context, communityId, (user, transaction) => {
    const { communityIds, pinnedCommunityIds } = user;
    if (!communityIds.includes(communityId)) return null;
    transaction.delete(getMembershipReference(firestore, communityId, caller.uid));
    incrementMemberCount(firestore, transaction, communityId, -1);
    return {
      communityIds: communityIds.filter((id) => id !== communityId),
      pinnedCommunityIds: pinnedCommunityIds.filter((id) => id !== communityId),
    };
  });
}

export function setPinnedCommunities(context, { communityIds: pinnedCommunityIds }) {
  return updateOwnCommunities(context, ({ communityIds }) => {
    const unjoinedId = pinnedCommunityIds.find((id) => !communityIds.includes(id));
    if (unjoinedId) {
      throw new OperationError('communityNotJoined', `caller has not joined '${unjoinedId}'`);
    }
    return { pinnedCommunityIds };
  });
}

/** Takes a removed or deleted member out of every community and its count. Safe to repeat. */
export async function leaveAllCommunities({ firestore }, memberId) {
  // The member can no longer join, so the list cannot grow before the transaction rereads it.
  const { docs: candidates } = await firestore
    .collection('communityMemberships')
    .where('userId', '==', memberId)
    .get();
  if (candidates.length === 0) return;

  await firestore.runTransaction(async (transaction) => {
    const [sources, memberships] = await Promise.all([
      readMemberSources(firestore, transaction, memberId),
      transaction.getAll(...candidates.map(({ ref }) => ref)),
    ]);
    for (const membership of memberships.filter(({ exists }) => exists)) {
      transaction.delete(membership.ref);
      incrementMemberCount(firestore, transaction, membership.get('communityId'), -1);
    }
    if (sources.user) {
      writeUserChanges(firestore, transaction, sources, {
        communityIds: [],
        pinnedCommunityIds: [],
      });
    }
  });
}
