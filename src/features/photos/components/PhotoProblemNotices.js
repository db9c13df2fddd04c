import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';

/** Gives the reason for each failed upload and rejected photo, which does not fit on its tile. */
export function PhotoProblemNotices({ tiles, onReplace }) {
  const { t } = useTranslation();
  const { formatReviewReason } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  return tiles.map(({ id, state, photo, upload }, slotIndex) => {
    const position = slotIndex + 1;
    if (state === 'failed') {
      return (
        <Notice
          key={id}
          tone="danger"
          icon="cloud-upload"
          title={t('photos.failedTitle', { position })}
          message={getErrorMessage(upload.error)}
        />
      );
    }
    if (state !== 'rejected') return null;
    return (
      <Notice
        key={id}
        tone="danger"
        icon="alert-circle"
        title={t('photos.rejectedTitle', { position })}
        message={formatReviewReason(photo.rejectReason)}
        {...(isOnline && {
          actionLabel: t('photos.chooseAnother'),
          onPress: () => onReplace(photo),
        })}
      />
    );
  });
}
