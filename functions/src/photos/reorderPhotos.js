import { writeMemberSearchIndex } from '../members/memberSearchIndex.js';
import { runCallerTransaction } from '../members/runCallerTransaction.js';

/**
 * Puts the caller's photos in the order of `photoIds`. The list may be out of date: unknown ids
 * are ignored, and photos that it lacks follow in their current order.
 */
export async function reorderPhotos(context, { photoIds }) {
  const { firestore } = context;
  const getRank = ({ id }) => (photoIds.includes(id) ? photoIds.indexOf(id) : photoIds.length);

  await runCallerTransaction(context, (transaction, sources) => {
    const photos = sources.photos.toSorted((first, second) => getRank(first) - getRank(second));
    photos.forEach(({ id }, order) => transaction.update(firestore.doc(`photos/${id}`), { order }));
    writeMemberSearchIndex(firestore, transaction, { ...sources, photos });
  });
}
