import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { ArtTile } from './Art.js';
import { RemoteImage } from './RemoteImage.js';

/** A large photo, or the placeholder of a member who has no approved photo. */
export function MemberPhoto({ photo, style }) {
  const { t } = useTranslation();
  if (photo) return <RemoteImage image={photo} style={style} />;
  return (
    <ArtTile name="bust-in-silhouette" size={88} gradientIndex={3} style={[styles.tile, style]}>
      <AppText variant="captionStrong" color="onGradient" isCentered>
        {t('common.noPhoto')}
      </AppText>
    </ArtTile>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm },
});
