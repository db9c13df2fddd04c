import { FieldPath } from 'firebase-admin/firestore';

import { PAGE_SIZE } from '../../domain/limits.js';
import { decryptCursor, encryptCursor } from './cursor.js';

// Caps the scan at this many times `pageSize` candidates, however many of them are hidden.
const MAX_QUERY_COUNT = 5;

/**
 * Reads one page and returns `{ items, nextCursor }`. The page can be short and have a cursor.
 *
 * - `query` has filters only; `orderBy` is a list of `[fieldName, direction]`, and the document id
 *   breaks ties.
 * - `listName` binds the cursor to this list.
 * - `selectItems(snapshots)` maps candidates to items and leaves out the hidden ones.
 */
export async function readPage(
  { appSecret, caller },
  { listName, query, orderBy, cursor, selectItems, pageSize = PAGE_SIZE },
) {
  const cursorScope = `${listName}:${caller.uid}`;
  const orderedQuery = orderBy
    .reduce((result, [fieldName, direction]) => result.orderBy(fieldName, direction), query)
    .orderBy(FieldPath.documentId(), orderBy.at(-1)[1]);

  const items = [];
  let sortValues = cursor ? decryptCursor(appSecret, cursorScope, cursor) : null;
  for (let queryCount = 0; queryCount < MAX_QUERY_COUNT && items.length < pageSize; queryCount++) {
    const missingCount = pageSize - items.length;
    const remainingQuery = sortValues ? orderedQuery.startAfter(...sortValues) : orderedQuery;
    const { docs: snapshots } = await remainingQuery.limit(missingCount).get();
    if (snapshots.length > 0) items.push(...(await selectItems(snapshots)));
    if (snapshots.length < missingCount) return { items, nextCursor: null };

    const lastSnapshot = snapshots.at(-1);
    sortValues = [...orderBy.map(([fieldName]) => lastSnapshot.get(fieldName)), lastSnapshot.id];
  }
  return { items, nextCursor: encryptCursor(appSecret, cursorScope, sortValues) };
}
