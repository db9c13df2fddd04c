import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/index.js';
import { useCommunityCatalog } from '../hooks/useCommunityCatalog.js';
import { useCommunityLabels } from '../hooks/useCommunityLabels.js';

const COLLAPSED_CHIP_COUNT = 6;

/** The communities of a MemberProfile: pinned, then shared with the viewer, then the rest. */
export function CommunityChips({ member }) {
  const { communityIds = [], pinnedCommunityIds = [], sharedCommunityIds = [] } = member;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName } = useCommunityLabels();
  const { communitiesById } = useCommunityCatalog();
  const [isExpanded, setIsExpanded] = useState(false);

  const communities = [...new Set([...pinnedCommunityIds, ...sharedCommunityIds, ...communityIds])]
    .map((communityId) => communitiesById[communityId])
    .filter(Boolean);
  if (communities.length === 0) return null;
  const isCollapsed = !isExpanded && communities.length > COLLAPSED_CHIP_COUNT + 1;

  function getChipProps({ id }) {
    if (sharedCommunityIds.includes(id)) {
      return { icon: 'sparkles', isTinted: true, accessibilityHint: t('communities.chips.shared') };
    }
    if (pinnedCommunityIds.includes(id)) {
      return { icon: 'bookmark', accessibilityHint: t('communities.chips.pinned') };
    }
    return {};
  }

  return (
    <ChipGroup>
      {(isCollapsed ? communities.slice(0, COLLAPSED_CHIP_COUNT) : communities).map((community) => (
        <Chip
          key={community.id}
          label={formatName(community)}
          onPress={() => navigation.push('CommunityDetail', { communityId: community.id })}
          {...getChipProps(community)}
        />
      ))}
      {isCollapsed && (
        <Chip
          label={t('communities.chips.showAll', {
            count: communities.length - COLLAPSED_CHIP_COUNT,
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
}
