import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, SkeletonBlock, Touchable } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../../theme/index.js';
import { useCommunityLabels } from '../hooks/useCommunityLabels.js';
import { CommunityCover } from './CommunityCover.js';
import { JoinMark } from './JoinMark.js';

const COVER_HEIGHT = 96;

function CardContent({ community, memberCount }) {
  const styles = useStyles();
  const { formatName, formatMemberCount } = useCommunityLabels();
  return (
    <>
      <CommunityCover cover={community.cover} artSize={56} style={styles.cover} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" style={styles.name}>
          {formatName(community)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatMemberCount(memberCount)}
        </AppText>
      </View>
    </>
  );
}

/** A cover with one-tap join. Without `onOpen`, as in sign-up, the whole card is the join control. */
export const CommunityCard = memo(function CommunityCard({
  community,
  memberCount,
  isJoined,
  onOpen,
  onJoinedChange,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { formatName, formatMemberCount } = useCommunityLabels();
  const name = formatName(community);
  const joinProps = {
    label: t(isJoined ? 'communities.leaveNamed' : 'communities.joinNamed', { name }),
    accessibilityHint: isOnline ? undefined : t('communities.offlineHint'),
    isDisabled: !isOnline,
    onPress: () => onJoinedChange(community, !isJoined),
  };
  // The key prevents a transition when the list recycles the card for another community.
  const joinMark = <JoinMark key={community.id} isJoined={isJoined} />;
  const content = <CardContent community={community} memberCount={memberCount} />;

  if (!onOpen) {
    return (
      <Touchable {...joinProps} style={[styles.container, styles.card]}>
        {content}
        <View style={styles.joinButton}>{joinMark}</View>
      </Touchable>
    );
  }
  return (
    <View style={styles.container}>
      <Touchable
        label={name}
        accessibilityHint={formatMemberCount(memberCount)}
        onPress={() => onOpen(community.id)}
        style={styles.card}
      >
        {content}
      </Touchable>
      <Touchable {...joinProps} style={styles.joinButton}>
        {joinMark}
      </Touchable>
    </View>
  );
});

export function CommunityCardSkeleton() {
  const styles = useStyles();
  return (
    <View style={[styles.container, styles.card, styles.skeleton]}>
      <SkeletonBlock height={COVER_HEIGHT} radius={0} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="50%" height={12} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, margin: spacing.md / 2 },
  card: { flexGrow: 1, borderRadius: radii.row, backgroundColor: colors.surface, ...shadows.row },
  cover: {
    height: COVER_HEIGHT,
    borderTopLeftRadius: radii.row,
    borderTopRightRadius: radii.row,
  },
  texts: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: 14,
  },
  skeleton: { overflow: 'hidden' },
  skeletonTexts: { gap: spacing.md },
  name: { fontSize: 15, lineHeight: 20 },
  joinButton: {
    position: 'absolute',
    top: COVER_HEIGHT - 30,
    right: 6,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
