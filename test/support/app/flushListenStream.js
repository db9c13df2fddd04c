import { doc, getDocFromServer } from 'firebase/firestore';

/**
 * Makes a round trip on Firestore's listen stream, so that the emulator has received every earlier
 * unsubscribe. It keeps the queries of a closed stream and evaluates them again on each write.
 */
export async function flushListenStream(firestore) {
  // The rules refuse this read, and offline it fails at once; neither outcome matters.
  await Promise.allSettled([getDocFromServer(doc(firestore, 'unreadable/document'))]);
}
