import { findSimilarCommunities } from '@hidamari/functions/domain/communitySimilarity.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Notice, RowGroup, Tag } from '../../../components/index.js';
import { radii, spacing } from '../../../theme/index.js';
import { CommunityCover } from '../../communities/components/CommunityCover.js';
import { CommunityRow } from '../../communities/components/CommunityRow.js';
import { useCommunityCatalog } from '../../communities/hooks/useCommunityCatalog.js';

const SIMILAR_COMMUNITY_COUNT = 3;

export function ProposalReview({ item, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The previous decision may have added the community that this proposal duplicates.
  const { communities } = useCommunityCatalog({ staleTime: 0 });
  const { id, name, description, category, cover } = item;
  const similarCommunities = findSimilarCommunities(communities, name, SIMILAR_COMMUNITY_COUNT);
  const openEditor = () =>
    navigation.push('ProposalEdit', { proposal: { id, name, description, category, cover } });
  return (
    <>
      <Card style={styles.card}>
        {header}
        <CommunityCover cover={cover} artSize={72} style={styles.cover} />
        <Tag label={t(`communities.categories.${category}`)} style={styles.category} />
        <AppText variant="heading" role="heading">
          {name}
        </AppText>
        <AppText color="textMuted">{description}</AppText>
        <Button
          isCompact
          variant="secondary"
          icon="create-outline"
          label={t('moderation.proposals.edit')}
          onPress={openEditor}
        />
      </Card>
      {similarCommunities.length > 0 && (
        <RowGroup title={t('moderation.proposals.similar')}>
          {similarCommunities.map((community) => (
            <CommunityRow key={community.id} community={community} onPress={undefined} />
          ))}
        </RowGroup>
      )}
      <Notice icon="eye-outline" message={t('moderation.proposals.guideline')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  cover: { height: 112, borderRadius: radii.input },
  category: { alignSelf: 'flex-start' },
});
