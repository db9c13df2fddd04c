import { doc, getDocFromServer } from 'firebase/firestore';

let runningFirestore = null;

/** Sets the Firestore instance of the rendered app, or null once that app has been unmounted. */
export function setRunningFirestore(firestore) {
  runningFirestore = firestore;
}

/**
 * Makes a round trip on the rendered app's listen stream, after which the emulator has applied
 * every earlier subscribe and unsubscribe.
 */
export async function flushListenStream() {
  if (!runningFirestore) return;
  // The rules refuse this read, and offline it fails at once; neither outcome matters.
  await Promise.allSettled([getDocFromServer(doc(runningFirestore, 'unreadable/document'))]);
}
