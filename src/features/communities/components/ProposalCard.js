import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Notice, Tag } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { spacing } from '../../../theme/index.js';
import { CommunityThumbnail } from './CommunityCover.js';

const TAG_PROPS_BY_STATE = {
  open: { tone: 'warning', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'neutral', icon: 'close-circle' },
};

/** One of the member's own proposals, with its outcome. */
export function ProposalCard({ proposal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatReviewReason, joinDetails } = useFormatters();
  const { name, category, description, cover, state, reason, communityId, createdAt } = proposal;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <CommunityThumbnail cover={cover} size={76} />
        <View style={styles.titles}>
          <Tag label={t(`communities.proposal.states.${state}`)} {...TAG_PROPS_BY_STATE[state]} />
          <AppText variant="rowTitle" role="heading">
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails([t(`communities.categories.${category}`), formatDay(createdAt)])}
          </AppText>
        </View>
      </View>
      <AppText color="textMuted">{description}</AppText>
      {reason && <Notice icon="chatbubble-ellipses" message={formatReviewReason(reason)} />}
      {communityId && (
        <Button
          isCompact
          variant="secondary"
          label={t('communities.proposal.openCommunity')}
          onPress={() => navigation.push('CommunityDetail', { communityId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: 14 },
  titles: { flex: 1, alignItems: 'flex-start', gap: 3 },
});
