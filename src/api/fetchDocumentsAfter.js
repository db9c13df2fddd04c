import { getDocFromServer, getDocsFromServer, query, startAfter } from 'firebase/firestore';
import { convertDocument } from './snapshots.js';

/** Fetches the page of `pageQuery` that follows the document at `cursorReference`. */
export async function fetchDocumentsAfter(pageQuery, cursorReference) {
  // A snapshot is an exact cursor; a cached time in milliseconds would skip ties.
  const cursor = await getDocFromServer(cursorReference);
  const page = await getDocsFromServer(query(pageQuery, startAfter(cursor)));
  return page.docs.map(convertDocument);
}
