import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters.js';

/** Returns the functions that describe a community in the current language. */
export function useCommunityLabels() {
  const { t, i18n } = useTranslation();
  const { formatNumber, joinDetails } = useFormatters();
  const formatMemberCount = (count) =>
    count === 0
      ? t('communities.noMembersYet')
      : t('communities.memberCount', { count, formattedCount: formatNumber(count) });
  return {
    formatName: (community) => community.name[i18n.language],
    formatDescription: (community) => community.description[i18n.language],
    formatMemberCount,
    formatSummary: ({ category, memberCount }) =>
      joinDetails([t(`communities.categories.${category}`), formatMemberCount(memberCount)]),
  };
}
