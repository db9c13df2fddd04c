import { queryKeys } from '../../storage/queryKeys.js';

/** Replaces the cached list of the member's own photos with the result of `mapPhotos`. */
export function updateCachedPhotos(queryClient, mapPhotos) {
  queryClient.setQueryData(queryKeys.ownPhotos, (data) => data && { items: mapPhotos(data.items) });
}
