import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceModules } from '../context/ServicesContext.js';
import { createThemedStyles, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { ZoomableImage } from './ZoomableImage.js';

/**
 * Full-screen, zoomable `images` (`{ key, url }`), shown while it is mounted.
 * `cachePolicy="none"` keeps them off the phone's disk.
 */
export function ImageViewer({ images, initialIndex = 0, cachePolicy, onClose }) {
  const { t } = useTranslation();
  const { PagerView } = useDeviceModules();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a Modal is a separate window, outside of the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={onClose}>
        <PagerView
          initialPage={initialIndex}
          scrollEnabled={!isZoomed}
          onPageSelected={(event) => setPageIndex(event.nativeEvent.position)}
          style={styles.pager}
        >
          {images.map((image, index) => (
            <ZoomableImage
              key={image.key}
              image={image}
              label={t('photos.position', { position: index + 1, total: images.length })}
              cachePolicy={cachePolicy}
              onZoomChange={setIsZoomed}
            />
          ))}
        </PagerView>
        <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
          <IconButton variant="overlay" icon="close" label={t('common.close')} onPress={onClose} />
          {images.length > 1 && (
            <AppText variant="bodyStrong" color="onMedia" style={styles.counter}>
              {`${pageIndex + 1} / ${images.length}`}
            </AppText>
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  pager: { flex: 1 },
  toolbar: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
}));
