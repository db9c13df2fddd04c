import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, PageTitle } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme/index.js';
import { CommunityGrid } from '../communities/components/CommunityGrid.js';
import { useCommunityCatalog } from '../communities/hooks/useCommunityCatalog.js';
import { useCommunityRanking } from '../communities/hooks/useCommunityRanking.js';
import { useMemberships } from '../communities/hooks/useMemberships.js';
import { OnboardingScreen } from './components/OnboardingScreen.js';
import { useOnboardingStep } from './hooks/useOnboardingStep.js';

const SUGGESTIONS_PER_PAGE = 12;

export function OnboardingCommunitiesScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const catalog = useCommunityCatalog();
  const memberships = useMemberships({ shouldConfirmLeave: false });
  const { recommendedCommunities, isRanked } = useCommunityRanking(catalog, memberships.joinedIds);
  const { completeStep, isCompleting } = useOnboardingStep('communities');
  const [suggestionCount, setSuggestionCount] = useState(SUGGESTIONS_PER_PAGE);
  // Recommendations leave out what was joined before this step was reopened.
  const [initialJoinedIds] = useState(memberships.joinedIds);

  const joinedCount = memberships.joinedIds.length;
  const items = [
    ...new Set([
      ...initialJoinedIds.map((id) => catalog.communitiesById[id]).filter(Boolean),
      ...recommendedCommunities.slice(0, suggestionCount),
    ]),
  ];

  const footer = (
    <Button
      variant={joinedCount > 0 ? 'primary' : 'secondary'}
      label={t(`communities.onboarding.${joinedCount > 0 ? 'continue' : 'skip'}`, {
        count: joinedCount,
      })}
      isBusy={isCompleting}
      isDisabled={!isOnline}
      onPress={completeStep}
    />
  );
  const title = (
    <View style={styles.title}>
      <PageTitle
        title={t('communities.onboarding.title')}
        subtitle={t('communities.onboarding.subtitle')}
      />
    </View>
  );
  const showMoreButton = (
    <Button
      variant="text"
      label={t('communities.onboarding.showMore')}
      onPress={() => setSuggestionCount(suggestionCount + SUGGESTIONS_PER_PAGE)}
    />
  );

  return (
    <OnboardingScreen step="communities" isScrollable={false} footer={footer}>
      <CommunityGrid
        list={{ query: catalog.query, items, refresh: catalog.query.refetch }}
        memberships={memberships}
        isLoading={!isRanked && catalog.communities.length > 0}
        ListHeaderComponent={title}
        ListFooterComponent={
          suggestionCount < recommendedCommunities.length ? showMoreButton : null
        }
      />
    </OnboardingScreen>
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: spacing.sm },
});
