// Every search page reads all active slots, so this cap is part of its read budget.
export const MAX_ACTIVE_AD_SLOT_COUNT = 5;

export function createActiveAdSlotsQuery(firestore) {
  return firestore.collection('adSlots').where('active', '==', true);
}

/** Returns the active ads in a stable order; the app cycles through them across pages. */
export async function listActiveAds({ firestore, mediaStore }) {
  const slots = await createActiveAdSlotsQuery(firestore).limit(MAX_ACTIVE_AD_SLOT_COUNT).get();
  return Promise.all(
    slots.docs.map(async (slot) => {
      const { imageKey, thumbhash, title, body, advertiser, targetUrl } = slot.data();
      const url = await mediaStore.getUrl(imageKey);
      const image = { key: imageKey, url, thumbnailUrl: url, thumbhash };
      return { id: slot.id, image, title, body, advertiser, targetUrl };
    }),
  );
}
