import { ignoreNotFound } from '../database/ignoreNotFound.js';

export function createPendingIdSubmissionsQuery(firestore) {
  return firestore.collection('idSubmissions').where('decision', '==', null);
}

export async function removeIdImages({ mediaStore }, submission) {
  await Promise.all(
    ['docKey', 'selfieKey'].map((field) => mediaStore.remove(submission.get(field))),
  );
  await ignoreNotFound(submission.ref.update({ isImageRemovalPending: false }));
}
