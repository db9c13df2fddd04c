import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Notice,
  PageTitle,
  Screen,
  SubmitFooter,
} from '../../../components/index.js';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme/index.js';
import { DeclaredDetailsRow } from './DeclaredDetailsRow.js';

function CapturedImage({ label, base64, isDisabled, onRetake }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Image
        source={{ uri: `data:image/jpeg;base64,${base64}` }}
        cachePolicy="none"
        alt={label}
        style={styles.image}
      />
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
  label: { flexGrow: 1 },
}));
