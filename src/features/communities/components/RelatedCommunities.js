import { isIntendedForMember } from '@hidamari/functions/domain/communityRecommendations.js';
import { findRelatedCommunities } from '@hidamari/functions/domain/communitySimilarity.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, Touchable } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme/index.js';
import { useCommunityLabels } from '../hooks/useCommunityLabels.js';
import { CommunityThumbnail } from './CommunityCover.js';

const RELATED_COMMUNITY_COUNT = 6;

export function RelatedCommunities({ communities, community }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const member = useMember();
  const { formatName } = useCommunityLabels();
  const relatedCommunities = findRelatedCommunities(
    communities.filter((candidate) => isIntendedForMember(candidate, member)),
    community,
    RELATED_COMMUNITY_COUNT,
  );
  if (relatedCommunities.length === 0) return null;

  return (
    <View>
      <AppText variant="rowTitle" role="heading">
        {t('communities.related')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.pills}
      >
        {relatedCommunities.map((relatedCommunity) => (
          <Touchable
            key={relatedCommunity.id}
            label={formatName(relatedCommunity)}
            onPress={() => navigation.push('CommunityDetail', { communityId: relatedCommunity.id })}
            style={styles.pill}
          >
            <CommunityThumbnail cover={relatedCommunity.cover} size={36} radius={radii.round} />
            <AppText variant="captionStrong">{formatName(relatedCommunity)}</AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The padding leaves room for the shadows, which the scroll view would clip.
  scroller: { marginHorizontal: -spacing.screen, marginBottom: -spacing.md },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 5,
    paddingRight: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
}));
