import { useNavigation } from '@react-navigation/native';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { getErrorCode, isTransientError } from '../../../api/errorCodes.js';
import { callUploadOperation } from '../../../api/operations.js';
import { useApiClient, useDeviceModules } from '../../../context/ServicesContext.js';
import { useErrorToast } from '../../../hooks/useErrorToast.js';
import { updateCachedPhotos } from '../photoCache.js';
import { preparePhoto } from '../preparePhoto.js';

const MUTATION_KEY = ['photoUploads'];
const RETRYABLE_ERROR_CODES = ['uploadFailed', 'uploadRateLimited'];

const isRetryable = (error) =>
  isTransientError(error) || RETRYABLE_ERROR_CODES.includes(getErrorCode(error));

const isUnfinished = ({ state }) =>
  state.status === 'pending' || (state.status === 'error' && isRetryable(state.error));

function insertPhoto(photos, newPhoto, replacedPhotoId) {
  const index = photos.findIndex(({ id }) => id === newPhoto.id || id === replacedPhotoId);
  if (index === -1) return [...photos, newPhoto];
  return photos.map((photo) => (photo === photos[index] ? newPhoto : photo));
}

/**
 * The uploads that are running or can be retried, as `{ photoId, source, replacedPhotoId, error }`.
 * They are kept in the mutation cache, so they continue when the member leaves the screen.
 */
export function usePhotoUploads() {
  const apiClient = useApiClient();
  const deviceModules = useDeviceModules();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();

  const { mutate: startUpload } = useMutation({
    mutationKey: MUTATION_KEY,
    // A scope runs its mutations one at a time, so photos are stored in the order of picking.
    scope: { id: 'photoUploads' },
    gcTime: Infinity,
    mutationFn: async ({ photoId, source, replacedPhotoId }) =>
      callUploadOperation(apiClient, 'createPhoto', {
        photoId,
        imageBase64: await preparePhoto(deviceModules, source),
        ...(replacedPhotoId && { replacedPhotoId }),
      }),
    onSuccess: (photo, { source, replacedPhotoId }) => {
      updateCachedPhotos(queryClient, (photos) => insertPhoto(photos, photo, replacedPhotoId));
      // The picker's cropped copy in the app's cache, not the original in the photo library.
      deviceModules.deleteFile(source.uri);
    },
    onError: (error) => {
      // While the grid is on screen, it shows a retryable failure itself.
      if (!isRetryable(error) || !navigation.isFocused()) showErrorToast(error);
    },
  });

  const uploads = useMutationState({
    filters: { mutationKey: MUTATION_KEY, predicate: isUnfinished },
    select: ({ state }) => ({ ...state.variables, error: state.error }),
  });

  function discardUpload(photoId) {
    const mutationCache = queryClient.getMutationCache();
    const predicate = ({ state }) => state.variables?.photoId === photoId;
    for (const mutation of mutationCache.findAll({ mutationKey: MUTATION_KEY, predicate })) {
      mutationCache.remove(mutation);
    }
  }

  // The photoId is reused, so an attempt that did reach the server is not stored twice.
  function retryUpload({ photoId, source, replacedPhotoId }) {
    discardUpload(photoId);
    startUpload({ photoId, source, replacedPhotoId });
  }

  return { uploads, startUpload, retryUpload, discardUpload };
}
