import { filterCommunities } from '@hidamari/functions/domain/communitySearch.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OptionCard,
  QueryFallback,
  SearchField,
  Sheet,
  StateView,
} from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useCommunityCatalog } from '../hooks/useCommunityCatalog.js';
import { useCommunityLabels } from '../hooks/useCommunityLabels.js';
import { CommunityThumbnail } from './CommunityCover.js';

function CommunityOptions({ searchText, value, onSelect }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { formatName, formatMemberCount } = useCommunityLabels();
  const { communities, query } = useCommunityCatalog();
  const { communityIds } = useMember();
  if (!query.data) return <QueryFallback query={query} />;

  const isJoined = ({ id }) => communityIds.includes(id);
  const sortedCommunities = [...communities].sort(
    (first, second) =>
      (second.id === value) - (first.id === value) ||
      isJoined(second) - isJoined(first) ||
      second.memberCount - first.memberCount,
  );
  const matchingCommunities = filterCommunities(sortedCommunities, searchText);
  if (matchingCommunities.length === 0) {
    return <StateView art="magnifying-glass-tilted-left" title={t('communities.noResultsTitle')} />;
  }

  return (
    <>
      {searchText === '' && (
        <OptionCard
          title={t('communities.picker.any')}
          isSelected={!value}
          onPress={() => onSelect(null)}
        />
      )}
      {matchingCommunities.map((community) => (
        <OptionCard
          key={community.id}
          title={formatName(community)}
          subtitle={joinDetails([
            isJoined(community) && t('communities.joined'),
            formatMemberCount(community.memberCount),
          ])}
          leading={<CommunityThumbnail cover={community.cover} size={44} />}
          isSelected={community.id === value}
          onPress={() => onSelect(community.id)}
        />
      ))}
    </>
  );
}

// The text lives inside the sheet's portal: state that crosses it reaches a controlled input one
// render late, which interrupts IME composition.
function CommunitySearch(optionProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField
        label={t('communities.searchLabel')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <CommunityOptions searchText={searchText} {...optionProps} />
    </>
  );
}

/** Chooses one community id, or null for any. Joined communities come first. */
export function CommunityPickerSheet({ isOpen, onClose, value, onChange }) {
  const { t } = useTranslation();

  function handleSelect(communityId) {
    onClose();
    onChange(communityId);
  }

  return (
    <Sheet isTall isOpen={isOpen} onClose={onClose} title={t('communities.picker.title')}>
      <CommunitySearch value={value} onSelect={handleSelect} />
    </Sheet>
  );
}
