import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, ImageViewer, RemoteImage, Touchable } from '../../../components/index.js';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';

/**
 * `images[index]`, which opens the zoomable viewer and is never cached on the phone. After a
 * failure, a press loads it again and calls `onReload`, which can renew an expired URL.
 */
export function EvidenceImage({ images, index = 0, label, onReload, style, ...imageProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [failedUrl, setFailedUrl] = useState(null);
  const image = images[index];

  function reloadImage() {
    setFailedUrl(null);
    onReload?.();
  }

  if (failedUrl === image.url) {
    const reloadLabel = t('moderation.image.reload');
    return (
      <Touchable label={reloadLabel} onPress={reloadImage} style={[styles.frame, style]}>
        <Icon name="refresh" size={24} color="accent" />
        <AppText variant="captionStrong" color="accent" isCentered>
          {reloadLabel}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <Touchable
        label={label}
        accessibilityHint={t('profile.detail.zoomHint')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, style]}
      >
        <RemoteImage
          image={image}
          cachePolicy="none"
          onError={() => setFailedUrl(image.url)}
          style={styles.image}
          {...imageProps}
        />
        <View style={styles.zoomMark}>
          <Icon name="expand" size={13} color="onMedia" />
        </View>
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          images={images}
          initialIndex={index}
          cachePolicy="none"
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
  zoomMark: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
}));
