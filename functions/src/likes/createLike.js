import { OperationError } from '../../domain/errors.js';
import { createPairId } from '../../domain/pairId.js';
import { buildMemberCard, findSharedCommunityIds } from '../members/memberCard.js';
import { readSharedFreeTimeSlots } from '../members/sharedFreeTime.js';
import { createMemberUnavailableError, readVisibleMembers } from '../members/visibility.js';
import { notifyMember } from '../notifications/notifyMember.js';
import { readRemainingLikeCount, reserveDailyLike } from './dailyLikeLimit.js';
import { getLikeReference, readRelationship } from './likeState.js';
import { writeMatch } from './writeMatch.js';

async function readPairEntries(context, memberId, options) {
  const { uid } = context.caller;
  const entries = await readVisibleMembers(context, [uid, memberId], options);
  const sender = entries.find((entry) => entry.memberId === uid);
  const recipient = entries.find((entry) => entry.memberId === memberId);
  if (!sender) throw new OperationError('permissionDenied', 'caller is not a listed member');
  if (!recipient) throw createMemberUnavailableError();
  if (sender.gender === recipient.gender) {
    throw new OperationError('permissionDenied', 'memberId must be of the opposite gender');
  }
  return { sender, recipient };
}

async function writeLike(context, transaction, memberId) {
  const { firestore, caller, now } = context;
  const { likeState, hasLikedViewer } = await readRelationship(context, memberId, transaction);
  const { sender, recipient } = await readPairEntries(context, memberId, {
    hasLikedViewer,
    transaction,
  });
  if (likeState !== 'none' && likeState !== 'received') {
    const remainingLikeCount = await readRemainingLikeCount(context);
    return { recipient, isNew: false, isMatched: likeState === 'matched', remainingLikeCount };
  }

  const remainingLikeCount = await reserveDailyLike(context, memberId);
  const isMatched = likeState === 'received';
  transaction.create(getLikeReference(firestore, caller.uid, memberId), {
    fromId: caller.uid,
    toId: memberId,
    pairId: createPairId(caller.uid, memberId),
    createdAt: now,
    state: isMatched ? 'matched' : 'pending',
    isSkipped: false,
  });
  if (isMatched) {
    transaction.update(getLikeReference(firestore, memberId, caller.uid), { state: 'matched' });
    writeMatch(context, transaction, sender, recipient);
  }
  return { recipient, isNew: true, isMatched, remainingLikeCount };
}

async function notifyAboutLike(context, { recipient, isMatched }) {
  const { uid, user } = context.caller;
  if (isMatched) {
    const notification = { type: 'match', matchId: createPairId(uid, recipient.memberId) };
    await Promise.all(
      [uid, recipient.memberId].map((memberId) => notifyMember(context, memberId, notification)),
    );
  } else if (user.visibility !== 'verified' || recipient.isVerified) {
    // An unverified recipient cannot see this sender, so the push would lead to an empty list.
    await notifyMember(context, recipient.memberId, { type: 'like' });
  }
}

async function buildMatchResult(context, partner) {
  return {
    matchId: createPairId(context.caller.uid, partner.memberId),
    partner: await buildMemberCard(context, partner, 'matched'),
    sharedCommunityIds: findSharedCommunityIds(context.caller, partner),
    sharedFreeTimeSlots: await readSharedFreeTimeSlots(context, partner.memberId),
  };
}

/** A repeated like neither counts nor notifies, and a closed match is never created again. */
export async function createLike(context, { memberId }) {
  const outcome = await context.firestore.runTransaction((transaction) =>
    writeLike(context, transaction, memberId),
  );
  if (outcome.isNew) await notifyAboutLike(context, outcome);
  return {
    remainingLikeCount: outcome.remainingLikeCount,
    match: outcome.isMatched ? await buildMatchResult(context, outcome.recipient) : null,
  };
}
