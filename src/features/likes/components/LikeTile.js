import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  IconButton,
  MemberPhoto,
  Skeleton,
  SkeletonBlock,
  Tag,
  Touchable,
  VerifiedMark,
} from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme/index.js';
import { LikeButton } from './LikeButton.js';

/** Half of the gap between two tiles. */
export const TILE_MARGIN = spacing.md / 2;

/** One cell of the two-column grid. With `onSkip` it is a received like, which can be answered. */
export const LikeTile = memo(function LikeTile({ member, onSkip }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatNameAndAge, formatPrefecture, formatChildren } = useFormatters();
  const details = [formatPrefecture(member.prefecture), formatChildren(member)].join('\n');

  return (
    <View style={styles.tile}>
      <Touchable
        label={formatNameAndAge(member)}
        accessibilityHint={details}
        onPress={() => navigation.navigate('ProfileDetail', { memberId: member.id })}
        style={styles.summary}
      >
        <View>
          <MemberPhoto photo={member.photo} style={styles.photo} />
          {member.isVerified && (
            <View style={styles.verifiedMark}>
              <VerifiedMark size={15} />
            </View>
          )}
          {member.sharedCommunityCount > 0 && (
            <Tag
              tone="surface"
              icon="sparkles"
              label={t('likes.sharedCount', { count: member.sharedCommunityCount })}
              style={styles.sharedTag}
            />
          )}
        </View>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{formatNameAndAge(member)}</AppText>
          <AppText variant="caption" color="textMuted">
            {details}
          </AppText>
        </View>
      </Touchable>
      {onSkip && (
        <View style={styles.actions}>
          <IconButton
            variant="plain"
            icon="close"
            label={t('likes.skip', { nickname: member.nickname })}
            isDisabled={!isOnline}
            onPress={() => onSkip({ memberId: member.id })}
            style={styles.skip}
          />
          <LikeButton member={member} variant="compact" style={styles.like} />
        </View>
      )}
    </View>
  );
});

export function LikeTilesSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {[0, 1, 2, 3].map((tileIndex) => (
        <View key={tileIndex} style={styles.skeletonCell}>
          <SkeletonBlock height={250} radius={radii.card} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    margin: TILE_MARGIN,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  summary: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: 1 },
  verifiedMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  sharedTag: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { gap: 2, padding: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  skip: { backgroundColor: colors.fill },
  like: { flex: 1 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
  skeletonCell: { width: '50%', padding: TILE_MARGIN },
}));
