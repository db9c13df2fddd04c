import {
  collection,
  getDocsFromServer,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import { convertDocument } from './snapshots.js';

const EMPTY_CATALOG = { communities: [], syncedAt: { seconds: 0, nanoseconds: 0 } };

/**
 * Resolves to `{ communities, syncedAt }`. Given an earlier result, it reads only the communities
 * that changed since then. Communities are never deleted, so the changes are all that it needs.
 */
export async function fetchCommunityCatalog(apiClient, cachedCatalog = EMPTY_CATALOG) {
  const { seconds, nanoseconds } = cachedCatalog.syncedAt;
  const { docs: snapshots } = await getDocsFromServer(
    query(
      collection(apiClient.firestore, 'communities'),
      orderBy('updatedAt'),
      startAfter(new Timestamp(seconds, nanoseconds)),
    ),
  );
  if (snapshots.length === 0) return cachedCatalog;

  const communities = [...cachedCatalog.communities, ...snapshots.map(convertDocument)];
  const updatedAt = snapshots.at(-1).get('updatedAt');
  return {
    communities: [...new Map(communities.map((community) => [community.id, community])).values()],
    syncedAt: { seconds: updatedAt.seconds, nanoseconds: updatedAt.nanoseconds },
  };
}
