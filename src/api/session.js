import { onAuthStateChanged, signOut } from 'firebase/auth';

/** Calls `listener` with `{ uid, email }`, or with null while nobody is signed in. */
export function subscribeToAuthUser(apiClient, listener) {
  return onAuthStateChanged(apiClient.auth, (user) =>
    listener(user && { uid: user.uid, email: user.email }),
  );
}

export function signOutUser(apiClient) {
  return signOut(apiClient.auth);
}

/** Runs `subscribe()` once Auth has a user, whose uid queries need. Returns an unsubscribe. */
export function subscribeWhenSignedIn(apiClient, subscribe) {
  let unsubscribe;
  const stopWaiting = onAuthStateChanged(apiClient.auth, (user) => {
    if (user) unsubscribe ??= subscribe();
  });
  return () => {
    stopWaiting();
    unsubscribe?.();
  };
}
