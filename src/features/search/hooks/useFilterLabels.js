import { MAX_AGE, MIN_AGE } from '@hidamari/functions/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { useStartup } from '../../../context/StartupContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useCommunityCatalog } from '../../communities/hooks/useCommunityCatalog.js';

function formatAgeRange(t, { minAge, maxAge }) {
  if (maxAge < MAX_AGE) return t('search.ageRange', { minAge, maxAge });
  return minAge > MIN_AGE ? t('search.ageFrom', { minAge }) : null;
}

function formatPrefectures(t, prefectureNames) {
  const [firstName = null, ...otherNames] = prefectureNames;
  if (otherNames.length === 0) return firstName;
  return t('search.prefectureAndOthers', { firstName, otherCount: otherNames.length });
}

function formatChildrenFilter(t, { hasChildren, childrenCount }) {
  if (childrenCount !== null) return t(`search.childrenCounts.${childrenCount}`);
  if (hasChildren === null) return null;
  return t(hasChildren ? 'search.hasChildren' : 'search.hasNoChildren');
}

/** Returns the text of each filter group's value, or null for a group that is not set. */
export function useFilterLabels(filters) {
  const { t, i18n } = useTranslation();
  const { formatPrefecture } = useFormatters();
  const { isStartupComplete } = useStartup();
  const { communitiesById } = useCommunityCatalog({
    isEnabled: isStartupComplete && filters.communityId !== null,
  });
  return {
    age: formatAgeRange(t, filters),
    prefectures: formatPrefectures(t, filters.prefectures.map(formatPrefecture)),
    children: formatChildrenFilter(t, filters),
    community: communitiesById[filters.communityId]?.name[i18n.language] ?? null,
  };
}
