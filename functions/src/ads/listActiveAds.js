// Every search page carries all active slots, so this cap is part of its size budget.
export const MAX_ACTIVE_AD_SLOT_COUNT = 5;

/** A copy of the active slots by id, so that a search page pays one read for all of them. */
export function getAdRotationReference(firestore) {
  return firestore.doc('adRotation/active');
}

/** Returns the active ads in a stable order; the app cycles through them across pages. */
export async function listActiveAds({ firestore, mediaStore }) {
  const slotsById = (await getAdRotationReference(firestore).get()).data() ?? {};
  return Promise.all(
    Object.keys(slotsById)
      .sort()
      .map(async (id) => {
        const { imageKey, thumbhash, title, body, advertiser, targetUrl } = slotsById[id];
        const url = await mediaStore.getUrl(imageKey);
        const image = { key: imageKey, url, thumbnailUrl: url, thumbhash };
        return { id, image, title, body, advertiser, targetUrl };
      }),
  );
}
