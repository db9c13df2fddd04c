import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToOwnPhotoDocuments } from '../../../api/photos.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { useOperationQuery } from '../../../hooks/useOperation.js';
import { queryKeys } from '../../../storage/queryKeys.js';

const NO_PHOTOS = [];

/**
 * Returns the member's `photos` in order, the `mainPhoto` image (the first that is not rejected, or
 * null) and the `query`. A listener refetches them whenever a moderator or another phone changes one.
 */
export function useOwnPhotos() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const query = useOperationQuery({
    queryKey: queryKeys.ownPhotos,
    operation: 'listOwnPhotos',
  });
  const { data: photoDocuments } = useLiveQuery({
    queryKey: queryKeys.ownPhotoDocuments,
    subscribe: (onData, onError) => subscribeToOwnPhotoDocuments(apiClient, onData, onError),
  });

  useEffect(() => {
    if (photoDocuments) queryClient.invalidateQueries({ queryKey: queryKeys.ownPhotos });
  }, [photoDocuments, queryClient]);

  const photos = query.data?.items ?? NO_PHOTOS;
  const mainPhoto = photos.find(({ review }) => review !== 'rejected')?.image ?? null;
  return { photos, mainPhoto, query };
}
