import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, RemoteImage, Touchable } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';
import { TileBadge } from './TileBadge.js';
import { useTileStyles } from './tileStyles.js';

const BADGE_BY_REVIEW = {
  pending: { icon: 'time', tone: 'warning' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
};

/** A stored photo with its review state. Pressing it opens its actions. */
export function PhotoTile({ photo, slotIndex, isDeleting, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useTileStyles();
  const isMain = slotIndex === 0;
  const inset = isMain ? 10 : 5;
  const state = t(`photos.states.${photo.review}`);

  return (
    <Touchable
      label={t(isMain ? 'photos.mainTile' : 'photos.tile', { position: slotIndex + 1, state })}
      accessibilityHint={t('photos.tileHint')}
      aria-busy={isDeleting}
      onPress={isDeleting ? undefined : onPress}
      style={styles.tile}
    >
      <RemoteImage image={photo.image} style={styles.image} />
      {(isDeleting || photo.review === 'rejected') && <View style={styles.scrim} />}
      {isDeleting && <ActivityIndicator color={colors.onMedia} />}
      {isMain && (
        <TileBadge
          icon="star"
          tone="surface"
          label={t('photos.mainPhoto')}
          style={{ top: inset, left: inset }}
        />
      )}
      <View style={[styles.cornerIcon, { position: 'absolute', top: inset, right: inset }]}>
        <Icon name="ellipsis-horizontal" size={16} />
      </View>
      <TileBadge
        {...BADGE_BY_REVIEW[photo.review]}
        label={state}
        isCompact={!isMain}
        style={{ bottom: inset, left: inset }}
      />
    </Touchable>
  );
}
