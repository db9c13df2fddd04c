import { doc, onSnapshot, Timestamp } from 'firebase/firestore';

// Metadata changes are needed to observe the transition from cached to server-confirmed data.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, fieldValue]) => [key, convertTimestamps(fieldValue)]),
  );
}

/** Returns a document as JSON with its id, and with Timestamps as epoch milliseconds. */
export function convertDocument(snapshot) {
  return snapshot.exists() ? { id: snapshot.id, ...convertTimestamps(snapshot.data()) } : null;
}

// Offline, Firestore emits empty `fromCache` snapshots, which must not replace the persisted copy.
function subscribeToServerSnapshots(reference, onServerSnapshot, onError) {
  const handleSnapshot = (snapshot) => {
    if (!snapshot.metadata.fromCache) onServerSnapshot(snapshot);
  };
  return onSnapshot(reference, LISTEN_OPTIONS, handleSnapshot, onError);
}

/** Calls `onData` with the document at `path`, or with null while it does not exist. */
export function subscribeToDocument(apiClient, path, onData, onError) {
  const reference = doc(apiClient.firestore, path);
  return subscribeToServerSnapshots(
    reference,
    (snapshot) => onData(convertDocument(snapshot)),
    onError,
  );
}

/** Calls `onData` with the array of documents that `firestoreQuery` selects. */
export function subscribeToQuery(firestoreQuery, onData, onError) {
  return subscribeToServerSnapshots(
    firestoreQuery,
    (snapshot) => onData(snapshot.docs.map(convertDocument)),
    onError,
  );
}
