// The Firestore SDK logs each lost connection; the app receives the failure separately.
export const FIRESTORE_CONNECTION_LOG_PATTERN =
  /@firebase\/firestore.*(Could not reach|transport errored|RestConnection)/s;
