import { findSimilarCommunities } from '@hidamari/functions/domain/communitySimilarity.js';
import {
  MAX_COMMUNITY_DESCRIPTION_LENGTH,
  MAX_COMMUNITY_NAME_LENGTH,
} from '@hidamari/functions/domain/limits.js';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, TextField } from '../../../components/index.js';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';
import { useCommunityCatalog } from '../hooks/useCommunityCatalog.js';
import { CommunityCover } from './CommunityCover.js';
import { CategoryField, CoverField } from './CommunityFields.js';
import { CommunityRow } from './CommunityRow.js';

const SIMILAR_COMMUNITY_COUNT = 3;

function SimilarCommunities({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { communities } = useCommunityCatalog();
  const name = useDeferredValue(useWatch({ control, name: 'name' }));
  const similarCommunities = useMemo(
    () => findSimilarCommunities(communities, name, SIMILAR_COMMUNITY_COUNT),
    [communities, name],
  );
  if (similarCommunities.length === 0) return null;
  return (
    <View style={styles.similar}>
      <AppText variant="captionStrong" role="heading" aria-live="polite">
        {t('communities.proposal.similar')}
      </AppText>
      {similarCommunities.map((community) => (
        <CommunityRow
          key={community.id}
          community={community}
          thumbnailSize={40}
          style={styles.similarRow}
        />
      ))}
    </View>
  );
}

function CoverPreview({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [name, cover] = useWatch({ control, name: ['name', 'cover'] });
  return (
    <CommunityCover cover={cover} artSize={72} style={styles.preview}>
      <AppText variant="rowTitle" color="onGradient" isCentered numberOfLines={2}>
        {name.trim() || t('communities.proposal.previewName')}
      </AppText>
    </CommunityCover>
  );
}

export function ProposalForm({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('communities.proposal.name')}
          placeholder={t('communities.proposal.namePlaceholder')}
          lengthLimit={MAX_COMMUNITY_NAME_LENGTH}
          returnKeyType="done"
        />
        <SimilarCommunities control={control} />
        <CategoryField control={control} />
        <TextField
          control={control}
          name="description"
          label={t('communities.proposal.description')}
          placeholder={t('communities.proposal.descriptionPlaceholder')}
          lengthLimit={MAX_COMMUNITY_DESCRIPTION_LENGTH}
          multiline
        />
      </Card>
      <Card>
        <CoverPreview control={control} />
        <CoverField control={control} />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  similar: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.tint,
  },
  similarRow: { padding: spacing.sm },
  preview: { gap: spacing.sm, padding: spacing.xl, borderRadius: radii.row },
}));
