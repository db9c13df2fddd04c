import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useCommunityLabels } from '../hooks/useCommunityLabels.js';

export function PinButton({ community, memberships, unpinnedVariant = 'tint', style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = useCommunityLabels().formatName(community);
  const isPinned = memberships.pinnedIds.includes(community.id);
  return (
    <IconButton
      icon={isPinned ? 'bookmark' : 'bookmark-outline'}
      variant={isPinned ? 'accent' : unpinnedVariant}
      label={t(isPinned ? 'communities.unpinNamed' : 'communities.pinNamed', { name })}
      isDisabled={!isOnline}
      onPress={() => memberships.togglePin(community.id)}
      style={style}
    />
  );
}
