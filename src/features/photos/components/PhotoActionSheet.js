import { useTranslation } from 'react-i18next';
import { ActionSheet, Notice, OfflineNotice } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';

/** The actions on `editor.photos[photoIndex]`. */
export function PhotoActionSheet({ editor, photoIndex, onView, ...sheetProps }) {
  const { t } = useTranslation();
  const { formatReviewReason } = useFormatters();
  const isOffline = !useIsOnline();
  const { photos, movePhoto, replacePhoto, deletePhoto } = editor;
  const photo = photos[photoIndex];
  const isOnlyPhoto = photos.length === 1;
  const isRejected = photo.review === 'rejected';

  const createMoveAction = (actionName, icon, targetIndex) => ({
    icon,
    title: t(`photos.actions.${actionName}`),
    isDisabled: isOffline,
    onPress: () => movePhoto(photo, targetIndex),
  });

  const actions = [
    photoIndex > 0 && !isRejected && createMoveAction('makeMain', 'star-outline', 0),
    photoIndex > 1 && createMoveAction('moveEarlier', 'arrow-back', photoIndex - 1),
    photoIndex < photos.length - 1 &&
      createMoveAction('moveLater', 'arrow-forward', photoIndex + 1),
    { icon: 'expand-outline', title: t('photos.actions.view'), onPress: onView },
    {
      icon: 'swap-horizontal',
      title: t('photos.actions.replace'),
      subtitle: t('photos.replaceHint'),
      isDisabled: isOffline,
      onPress: () => replacePhoto(photo),
    },
    {
      icon: 'trash-outline',
      title: t('photos.actions.delete'),
      subtitle: isOnlyPhoto ? t('photos.onlyPhotoHint') : undefined,
      isDestructive: true,
      isDisabled: isOffline || isOnlyPhoto,
      onPress: () => deletePhoto(photo),
    },
  ];

  return (
    <ActionSheet
      title={
        photoIndex === 0 ? t('photos.mainPhoto') : t('photos.title', { position: photoIndex + 1 })
      }
      actions={actions}
      {...sheetProps}
    >
      <OfflineNotice />
      {isRejected && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={formatReviewReason(photo.rejectReason)}
        />
      )}
    </ActionSheet>
  );
}
