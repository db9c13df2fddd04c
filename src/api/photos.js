import { collection, query, where } from 'firebase/firestore';
import { subscribeToQuery } from './snapshots.js';

/** Calls `onData` with the signed-in member's photo documents, which hold no image URL. */
export function subscribeToOwnPhotoDocuments(apiClient, onData, onError) {
  const ownPhotos = query(
    collection(apiClient.firestore, 'photos'),
    where('userId', '==', apiClient.auth.currentUser.uid),
  );
  return subscribeToQuery(ownPhotos, onData, onError);
}
