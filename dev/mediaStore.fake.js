/** A MediaStore in this process's memory. The fake services server holds one for all workers. */
export function createInMemoryMediaStore() {
  const buffersByKey = new Map();
  let shouldFailUploads = false;

  return {
    async upload(key, buffer) {
      if (shouldFailUploads) throw new Error(`Upload of key ${key} failed on command`);
      buffersByKey.set(key, buffer);
    },
    getUrl: async (key) => `memory://media/${key}`,
    async remove(key) {
      buffersByKey.delete(key);
    },
    read: (key) => buffersByKey.get(key) ?? null,
    listKeys: () => [...buffersByKey.keys()],
    setShouldFailUploads(value) {
      shouldFailUploads = value;
    },
  };
}

/** A MediaStore whose files live in the fake services server. */
export function createFakeMediaStore(fakeServicesClient) {
  return {
    upload: fakeServicesClient.uploadMedia,
    getUrl: async (key) => fakeServicesClient.getMediaUrl(key),
    remove: fakeServicesClient.removeMedia,
  };
}
