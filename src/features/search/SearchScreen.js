import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Logo, Screen, ScreenHeader } from '../../components/index.js';
import { listActiveFilterGroups } from './activeFilters.js';
import { FilterChips } from './components/FilterChips.js';
import { FilterSheet } from './components/FilterSheet.js';
import { ResultList } from './components/ResultList.js';
import { EMPTY_FILTERS, useSearchFilters } from './hooks/useSearchFilters.js';
import { useSearchResults } from './hooks/useSearchResults.js';

export function SearchScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useSearchFilters();
  const list = useSearchResults(filters);
  const [draftFilters, setDraftFilters] = useState(filters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeFilterCount = listActiveFilterGroups(filters).length;

  function openFilterSheet() {
    setDraftFilters(filters);
    setIsSheetOpen(true);
  }

  function applyFilters(newFilters) {
    setFilters(newFilters);
    setIsSheetOpen(false);
  }

  const filterButton = (
    <IconButton
      icon="options-outline"
      label={t('search.filters')}
      badgeCount={activeFilterCount}
      onPress={openFilterSheet}
    />
  );

  return (
    <Screen
      isScrollable={false}
      savedAt={list.query.dataUpdatedAt}
      header={
        <ScreenHeader title={t('common.tabs.Search')} leading={<Logo />} trailing={filterButton} />
      }
    >
      <FilterChips
        filters={filters}
        onEdit={openFilterSheet}
        onReset={() => setFilters(EMPTY_FILTERS)}
      />
      <ResultList
        // New filters start at the top of a new list.
        key={JSON.stringify(filters)}
        list={list}
        hasFilters={activeFilterCount > 0}
        onEditFilters={openFilterSheet}
      />
      <FilterSheet
        isOpen={isSheetOpen}
        draft={draftFilters}
        onChange={setDraftFilters}
        onApply={applyFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
