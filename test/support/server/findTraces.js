// listDocuments also returns the missing parents of orphaned subcollections.
async function readDocumentTexts(collection) {
  const references = await collection.listDocuments();
  if (references.length === 0) return [];
  const snapshots = await collection.firestore.getAll(...references);
  const subcollections = (
    await Promise.all(references.map((reference) => reference.listCollections()))
  ).flat();
  return [
    ...snapshots.map((snapshot) => `${snapshot.ref.path} ${JSON.stringify(snapshot.data())}`),
    ...(await Promise.all(subcollections.map(readDocumentTexts))).flat(),
  ];
}

/** Returns every document, media key and Auth record, each as one text. */
export async function readStoredTexts(server) {
  const collections = await server.firestore.listCollections();
  return [
    ...(await Promise.all(collections.map(readDocumentTexts))).flat(),
    ...server.mediaStore.listKeys(),
    ...(await server.auth.listUsers()).users.map((user) => `auth ${JSON.stringify(user)}`),
  ];
}

/** Returns the stored texts that contain one of `markers`, in any case. */
export async function findTraces(server, markers) {
  return (await readStoredTexts(server)).filter((text) =>
    markers.some((marker) => text.toLowerCase().includes(marker.toLowerCase())),
  );
}
