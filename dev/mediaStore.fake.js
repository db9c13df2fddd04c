// The fakes' URLs are unsigned, so they do not expire and have no signature to revoke.
const revokeUrls = async () => {};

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
    revokeUrls,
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
    revokeUrls,
    remove: fakeServicesClient.removeMedia,
  };
}
