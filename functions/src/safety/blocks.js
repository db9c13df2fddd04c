import { maskContactDetails } from '../../domain/contactMasking.js';
import { OperationError } from '../../domain/errors.js';
import { createPairId } from '../../domain/pairId.js';
import { assertActive } from '../api/access.js';
import { writeMatchClosure } from '../chat/closeMatch.js';
import { getMatchReference } from '../likes/likeState.js';

function getBlockReference(firestore, blockerId, blockedId) {
  return firestore.doc(`blocks/${blockerId}_${blockedId}`);
}

/**
 * Reads what a block or a report needs. A suspended or removed member is a valid target; a member
 * being erased is not, because the new document would outlive the erasure.
 */
export async function readBlockState({ firestore, caller }, transaction, memberId) {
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
  return { targetUser, block, match };
}

export function writeBlock({ firestore, caller, now }, transaction, blockState) {
  const { targetUser, block, match } = blockState;
  if (block.exists) return;
  transaction.create(block.ref, {
    blockerId: caller.uid,
    blockedId: targetUser.id,
    pairId: createPairId(caller.uid, targetUser.id),
    blockedNickname: maskContactDetails(targetUser.get('nickname')),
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
