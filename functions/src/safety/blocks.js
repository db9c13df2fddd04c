import { OperationError } from '../../domain/errors.js';
import { createPairId } from '../../domain/pairId.js';
import { assertActive } from '../api/access.js';
import { getChatSummaryReference } from '../chat/chatDocuments.js';
import { writeMatchClosure } from '../chat/closeMatch.js';
import { getMatchReference } from '../likes/likeState.js';
import { readVisibleMembers } from '../members/visibility.js';

const HIDDEN_NICKNAME = '—';

function getBlockReference(firestore, blockerId, blockedId) {
  return firestore.doc(`blocks/${blockerId}_${blockedId}`);
}

// The caller can read the block, so it must not tell them the nickname of someone who blocked them.
async function readKnownNickname(context, transaction, memberId) {
  const { firestore, caller } = context;
  const summary = await transaction.get(getChatSummaryReference(firestore, caller.uid, memberId));
  if (summary.exists) return summary.get('partnerNickname');
  const options = { hasLikedViewer: true, transaction };
  const [entry] = await readVisibleMembers(context, [memberId], options);
  return entry?.nickname ?? HIDDEN_NICKNAME;
}

/**
 * Reads what a block or a report needs. A suspended or removed member is a valid target; a member
 * being erased is not, because the new document would outlive the erasure.
 */
export async function readBlockState(context, transaction, memberId) {
  const { firestore, caller } = context;
  const [callerUser, targetUser, block, match] = await transaction.getAll(
    firestore.doc(`users/${caller.uid}`),
    firestore.doc(`users/${memberId}`),
    getBlockReference(firestore, caller.uid, memberId),
    getMatchReference(firestore, caller.uid, memberId),
  );
  assertActive({ user: callerUser.data() });
  if (memberId === caller.uid || !targetUser.exists || targetUser.get('status') === 'deleting') {
    throw new OperationError('memberUnavailable', 'memberId must be another existing member');
  }
  return {
    memberId,
    block,
    match,
    nickname: await readKnownNickname(context, transaction, memberId),
  };
}

export function writeBlock({ firestore, caller, now }, transaction, blockState) {
  const { memberId, block, match, nickname } = blockState;
  if (block.exists) return;
  transaction.create(block.ref, {
    blockerId: caller.uid,
    blockedId: memberId,
    pairId: createPairId(caller.uid, memberId),
    blockedNickname: nickname,
    createdAt: now,
  });
  writeMatchClosure(firestore, transaction, match);
}

export function blockMember(context, { memberId }) {
  return context.firestore.runTransaction(async (transaction) => {
    writeBlock(context, transaction, await readBlockState(context, transaction, memberId));
  });
}

/** Removes the caller's own block. A match that the block closed stays closed. */
export async function unblockMember({ firestore, caller }, { memberId }) {
  await getBlockReference(firestore, caller.uid, memberId).delete();
}
