import { filterCommunities } from '@hidamari/functions/domain/communitySearch.js';
import { COMMUNITY_CATEGORIES } from '@hidamari/functions/domain/enums.js';
import { isBlankText } from '@hidamari/functions/domain/text.js';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Art, Chip, ListRow, SearchField, StateView } from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { useCommunityRanking } from '../hooks/useCommunityRanking.js';
import { CommunityGrid } from './CommunityGrid.js';

const FOR_YOU = 'forYou';
const RECOMMENDATION_COUNT = 24;

function CategoryChips({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {[FOR_YOU, ...COMMUNITY_CATEGORIES].map((category) => (
        <Chip
          key={category}
          role="tab"
          label={t(
            category === FOR_YOU ? 'communities.forYou' : `communities.categories.${category}`,
          )}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

export function BrowsePane({ catalog, memberships }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef(null);
  const [category, setCategory] = useState(FOR_YOU);
  const [searchText, setSearchText] = useState('');
  const isSearching = !isBlankText(searchText);
  const { recommendedCommunities, popularCommunities, isRanked, resetRanking } =
    useCommunityRanking(catalog, memberships.joinedIds);
  useScrollToTop(listRef);
  useEffect(() => navigation.addListener('tabPress', resetRanking), [navigation, resetRanking]);

  const items = useMemo(() => {
    if (isSearching) return filterCommunities(popularCommunities, searchText);
    if (category === FOR_YOU) return recommendedCommunities.slice(0, RECOMMENDATION_COUNT);
    return popularCommunities.filter((community) => community.category === category);
  }, [isSearching, searchText, category, popularCommunities, recommendedCommunities]);

  const openCommunity = useCallback(
    (communityId) => navigation.navigate('CommunityDetail', { communityId }),
    [navigation],
  );
  const openProposal = () =>
    navigation.navigate('CommunityProposal', { suggestedName: searchText.trim() });

  function selectCategory(newCategory) {
    setCategory(newCategory);
    resetRanking();
  }

  const header = (
    <View style={styles.header}>
      <SearchField
        label={t('communities.searchLabel')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {isSearching ? (
        <View style={styles.resultCount}>
          <AppText variant="captionStrong" color="textMuted" aria-live="polite">
            {items.length > 0 && t('communities.resultCount', { count: items.length })}
          </AppText>
        </View>
      ) : (
        <CategoryChips value={category} onChange={selectCategory} />
      )}
    </View>
  );
  const emptyState = (
    <StateView
      art={isSearching ? 'magnifying-glass-tilted-left' : 'light-bulb'}
      title={t(isSearching ? 'communities.noResultsTitle' : 'communities.emptyListTitle')}
      message={t(isSearching ? 'communities.noResultsMessage' : 'communities.emptyListMessage')}
      action={{ label: t('communities.proposal.title'), onPress: openProposal }}
    />
  );
  const proposalRow = (
    <ListRow
      leading={<Art name="light-bulb" size={36} />}
      title={t('communities.proposal.inviteTitle')}
      subtitle={t('communities.proposal.inviteMessage')}
      onPress={openProposal}
    />
  );

  return (
    <CommunityGrid
      ref={listRef}
      list={{
        query: catalog.query,
        items,
        refresh: () => catalog.query.refetch().finally(resetRanking),
      }}
      memberships={memberships}
      isLoading={!isRanked && catalog.communities.length > 0}
      onOpen={openCommunity}
      emptyState={emptyState}
      ListHeaderComponent={header}
      ListFooterComponent={items.length > 0 ? proposalRow : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
  chipScroller: { marginHorizontal: -spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  resultCount: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
