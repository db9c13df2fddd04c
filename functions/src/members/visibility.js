import { OperationError } from '../../domain/errors.js';
import { createPairId } from '../../domain/pairId.js';
import { getMemberIndexReference } from './memberSearchIndex.js';

// One error for every cause, so that a block cannot be told from a deletion.
export function createMemberUnavailableError() {
  return new OperationError('memberUnavailable', 'memberId is not visible to the caller');
}

/** Returns the visibility choices that admit `viewer`, a user document. */
export function listAdmittingVisibilities(viewer, { hasLikedViewer = false } = {}) {
  return [
    'all',
    ...(viewer.idStatus === 'approved' ? ['verified'] : []),
    ...(hasLikedViewer ? ['private'] : []),
  ];
}

// A query costs one read when there is no block. A transaction reads by id, to lock no range.
async function readBlocks({ firestore, caller }, memberIds, transaction) {
  const blocks = firestore.collection('blocks');
  if (transaction) {
    const blockIds = memberIds.flatMap((id) => [`${caller.uid}_${id}`, `${id}_${caller.uid}`]);
    const snapshots = await transaction.getAll(...blockIds.map((id) => blocks.doc(id)));
    return snapshots.filter(({ exists }) => exists);
  }
  const pairIds = memberIds.map((memberId) => createPairId(caller.uid, memberId));
  return (await blocks.where('pairId', 'in', pairIds).get()).docs;
}

/**
 * The visibility check: keeps the index entries, at most 30, that the caller may see.
 * `hasLikedViewer` states that each member has liked or matched the caller, which admits
 * private members. With `transaction`, a block made at the same time cannot be missed.
 */
export async function filterVisibleMembers(context, entries, { hasLikedViewer, transaction } = {}) {
  const { caller } = context;
  const visibilities = listAdmittingVisibilities(caller.user, { hasLikedViewer });
  const admittedEntries = entries.filter(
    ({ memberId, visibility }) => memberId === caller.uid || visibilities.includes(visibility),
  );
  if (admittedEntries.length === 0) return [];

  const memberIds = admittedEntries.map(({ memberId }) => memberId);
  const blocks = await readBlocks(context, memberIds, transaction);
  const blockedPairIds = new Set(blocks.map((block) => block.get('pairId')));
  return admittedEntries.filter(
    ({ memberId }) => !blockedPairIds.has(createPairId(caller.uid, memberId)),
  );
}

/** Reads the index entries of `memberIds` and keeps the visible ones, in the same order. */
export async function readVisibleMembers(context, memberIds, options = {}) {
  if (memberIds.length === 0) return [];
  const { firestore } = context;
  const references = memberIds.map((memberId) => getMemberIndexReference(firestore, memberId));
  const snapshots = await (options.transaction ?? firestore).getAll(...references);
  const entries = snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.data());
  return filterVisibleMembers(context, entries, options);
}
