import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { MAX_CHROME_FONT_SCALE, sizes, spacing, useTheme } from '../../../theme/index.js';
import { useTileStyles } from './tileStyles.js';

/** A picked photo that is uploading, or that failed and can be retried or discarded. */
export function UploadTile({ upload, slotIndex, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tileStyles = useTileStyles();
  const isOnline = useIsOnline();
  const position = slotIndex + 1;
  const preview = (
    <>
      <Image source={{ uri: upload.source.uri }} alt="" style={tileStyles.image} />
      <View style={tileStyles.scrim} />
    </>
  );

  if (!upload.error) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('photos.uploadingTile', { position })}
        style={tileStyles.tile}
      >
        {preview}
        <ActivityIndicator color={colors.onMedia} />
      </View>
    );
  }

  return (
    <>
      <Touchable
        label={t('photos.retryTile', { position })}
        isDisabled={!isOnline}
        onPress={onRetry}
        style={[tileStyles.tile, styles.retry]}
      >
        {preview}
        <Icon name="refresh" size={24} color="onMedia" />
        <AppText
          variant="captionStrong"
          color="onMedia"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {t('common.retry')}
        </AppText>
      </Touchable>
      <Touchable
        label={t('photos.discardTile', { position })}
        onPress={onDiscard}
        style={styles.discard}
      >
        <View style={tileStyles.cornerIcon}>
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  retry: { paddingTop: spacing.xl },
  discard: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 5,
  },
});
