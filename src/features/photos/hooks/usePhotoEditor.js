import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useErrorToast } from '../../../hooks/useErrorToast.js';
import { useOperationMutation } from '../../../hooks/useOperation.js';
import { queryKeys } from '../../../storage/queryKeys.js';
import { buildPhotoTiles } from '../buildPhotoTiles.js';
import { updateCachedPhotos } from '../photoCache.js';
import { useOwnPhotos } from './useOwnPhotos.js';
import { usePhotoPicker } from './usePhotoPicker.js';
import { usePhotoUploads } from './usePhotoUploads.js';

/** The state and actions that PhotoEditor shows. */
export function usePhotoEditor() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const openPicker = usePhotoPicker();
  const { photos, query } = useOwnPhotos();
  const { uploads, startUpload, retryUpload, discardUpload } = usePhotoUploads();
  const tiles = buildPhotoTiles(photos, uploads);

  const reorder = useOperationMutation('reorderPhotos', {
    scope: { id: 'photoOrder' },
    onError: (error) => {
      showErrorToast(error);
      queryClient.invalidateQueries({ queryKey: queryKeys.ownPhotos });
    },
  });
  const deletion = useOperationMutation('deletePhoto', {
    onSuccess: (_, { photoId }) => {
      updateCachedPhotos(queryClient, (items) => items.filter(({ id }) => id !== photoId));
      showToast(t('photos.deleted'));
    },
  });

  function movePhoto(photo, targetIndex) {
    const orderedPhotos = photos.filter(({ id }) => id !== photo.id);
    orderedPhotos.splice(targetIndex, 0, photo);
    queryClient.cancelQueries({ queryKey: queryKeys.ownPhotos });
    updateCachedPhotos(queryClient, () => orderedPhotos);
    reorder.mutate({ photoIds: orderedPhotos.map(({ id }) => id) });
  }

  async function deletePhoto(photo) {
    const isConfirmed = await requestConfirmation({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ photoId: photo.id });
  }

  return {
    query,
    photos,
    tiles,
    isUploading: tiles.some(({ state }) => state === 'uploading'),
    deletingPhotoId: deletion.isPending ? deletion.variables.photoId : null,
    addPhoto: () => openPicker((source) => startUpload({ photoId: randomUUID(), source })),
    replacePhoto: ({ id }) =>
      openPicker((source) => startUpload({ photoId: randomUUID(), source, replacedPhotoId: id })),
    movePhoto,
    deletePhoto,
    retryUpload,
    discardUpload,
  };
}
