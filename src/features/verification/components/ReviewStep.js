import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  Notice,
  PageTitle,
  Screen,
  SubmitFooter,
  Touchable,
} from '../../../components/index.js';
import { ImageViewer } from '../../../components/ImageViewer.js';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme/index.js';
import { DeclaredDetailsRow } from './DeclaredDetailsRow.js';

function CapturedImage({ label, base64, isDisabled, onRetake }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const uri = `data:image/jpeg;base64,${base64}`;
  return (
    <View style={styles.tile}>
      <Touchable
        label={t('verification.review.enlarge', { label })}
        onPress={() => setIsViewerOpen(true)}
      >
        <Image source={{ uri }} cachePolicy="none" alt="" style={styles.image} />
        <View style={styles.zoomBadge}>
          <Icon name="expand" size={16} color="onMedia" />
        </View>
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          images={[{ key: label, url: uri }]}
          cachePolicy="none"
          onClose={() => setIsViewerOpen(false)}
        />
      )}
      <AppText variant="captionStrong" isCentered style={styles.label}>
        {label}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        label={t('verification.review.retake')}
        aria-label={t('verification.review.retakeImage', { label })}
        isDisabled={isDisabled}
        onPress={onRetake}
      />
    </View>
  );
}

/** `onRetake` receives 'documentBase64' or 'selfieBase64'. Other props go to SubmitFooter. */
export function ReviewStep({ header, documentType, images, onRetake, ...footerProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelByImageName = {
    documentBase64: t(`common.idDocumentTypes.${documentType}`),
    selfieBase64: t('verification.review.selfie'),
  };
  return (
    <Screen
      header={header}
      footer={<SubmitFooter label={t('verification.review.submit')} {...footerProps} />}
    >
      <PageTitle
        title={t('verification.review.title')}
        subtitle={t('verification.review.subtitle')}
      />
      <View style={styles.tiles}>
        {Object.entries(labelByImageName).map(([imageName, label]) => (
          <CapturedImage
            key={imageName}
            label={label}
            base64={images[imageName]}
            isDisabled={footerProps.isBusy}
            onRetake={() => onRetake(imageName)}
          />
        ))}
      </View>
      <DeclaredDetailsRow />
      <Notice icon="lock-closed" message={t('verification.review.lockNotice')} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  image: { width: '100%', aspectRatio: 1, borderRadius: radii.row, backgroundColor: colors.fill },
  zoomBadge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  label: { flexGrow: 1 },
}));
