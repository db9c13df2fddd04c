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

async function filterUnblockedIds(context, memberIds, transaction) {
  if (memberIds.length === 0) return [];
  const blocks = await readBlocks(context, memberIds, transaction);
  const blockedPairIds = new Set(blocks.map((block) => block.get('pairId')));
  return memberIds.filter((id) => !blockedPairIds.has(createPairId(context.caller.uid, id)));
}

function filterAdmittedEntries({ caller }, entries, hasLikedViewer) {
  const visibilities = listAdmittingVisibilities(caller.user, { hasLikedViewer });
  return entries.filter(
    ({ memberId, visibility }) => memberId === caller.uid || visibilities.includes(visibility),
  );
}

/**
 * The visibility check: keeps the index entries, at most 30, that the caller may see.
 * `hasLikedViewer` states that each member has liked or matched the caller, which admits
 * private members. With `transaction`, a block made at the same time cannot be missed.
 */
export async function filterVisibleMembers(context, entries, { hasLikedViewer, transaction } = {}) {
  const admittedEntries = filterAdmittedEntries(context, entries, hasLikedViewer);
  const memberIds = admittedEntries.map(({ memberId }) => memberId);
  const unblockedIds = await filterUnblockedIds(context, memberIds, transaction);
  return admittedEntries.filter(({ memberId }) => unblockedIds.includes(memberId));
}

/** The same check from `memberIds`, in order. Blocks come first, which saves their entries' reads. */
export async function readVisibleMembers(context, memberIds, { hasLikedViewer, transaction } = {}) {
  const { firestore } = context;
  const unblockedIds = await filterUnblockedIds(context, memberIds, transaction);
  if (unblockedIds.length === 0) return [];
  const references = unblockedIds.map((memberId) => getMemberIndexReference(firestore, memberId));
  const snapshots = await (transaction ?? firestore).getAll(...references);
  const entries = snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.data());
  return filterAdmittedEntries(context, entries, hasLikedViewer);
}
