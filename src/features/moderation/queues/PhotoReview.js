import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Notice } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { EvidenceImage } from '../components/EvidenceImage.js';

/** A member's pending photos. The first is the one being decided, and is shown uncropped. */
export function PhotoReview({ item, header, onReload }) {
  const { t } = useTranslation();
  const images = item.photos.map(({ image }) => image);
  const getLabel = (index) => t('photos.position', { position: index + 1, total: images.length });
  const followingImages = images.slice(1);
  return (
    <>
      <Card style={styles.card}>
        {header}
        <EvidenceImage
          images={images}
          label={getLabel(0)}
          contentFit="contain"
          onReload={onReload}
          style={styles.photo}
        />
        {followingImages.length > 0 && (
          <>
            <AppText variant="label" color="textMuted" role="heading">
              {t('moderation.photos.following', { count: followingImages.length })}
            </AppText>
            <View style={styles.thumbnails}>
              {followingImages.map((image, index) => (
                <EvidenceImage
                  key={image.key}
                  images={images}
                  index={index + 1}
                  label={getLabel(index + 1)}
                  isThumbnail
                  style={styles.thumbnail}
                />
              ))}
            </View>
          </>
        )}
      </Card>
      <Notice icon="eye-outline" message={t('moderation.photos.guideline')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  photo: { aspectRatio: 8 / 9 },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: 56, height: 62 },
});
