import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ImageViewer, MemberPhoto, RemoteImage, Touchable } from '../../../components/index.js';
import { useDeviceModules } from '../../../context/ServicesContext.js';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';

/** A member's photos as swipeable pages; pressing one opens it full screen. */
export function PhotoCarousel({ photos, height }) {
  const { t } = useTranslation();
  const { PagerView } = useDeviceModules();
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState(null);
  if (photos.length === 0) return <MemberPhoto photo={null} style={{ height }} />;

  return (
    <View style={[styles.carousel, { height }]}>
      <PagerView
        onPageSelected={(event) => setPageIndex(event.nativeEvent.position)}
        style={StyleSheet.absoluteFill}
      >
        {photos.map((photo, index) => (
          <View key={photo.key} collapsable={false} style={styles.page}>
            <Touchable
              label={t('photos.position', { position: index + 1, total: photos.length })}
              accessibilityHint={t('profile.detail.zoomHint')}
              onPress={() => setViewedIndex(index)}
              style={styles.page}
            >
              <RemoteImage image={photo} contentPosition="top" style={styles.page} />
            </Touchable>
          </View>
        ))}
      </PagerView>
      {photos.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {photos.map(({ key }, index) => (
            <View key={key} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
      )}
      {viewedIndex !== null && (
        <ImageViewer
          images={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  carousel: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.skeleton },
  page: { width: '100%', height: '100%' },
  dots: {
    flexDirection: 'row',
    gap: 5,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  currentDot: { width: 16, backgroundColor: colors.accent },
}));
