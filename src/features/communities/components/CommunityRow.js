import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/index.js';
import { useCommunityLabels } from '../hooks/useCommunityLabels.js';
import { CommunityThumbnail } from './CommunityCover.js';

/** A row that opens the community. Other props go to ListRow. */
export function CommunityRow({ community, thumbnailSize, ...rowProps }) {
  const navigation = useNavigation();
  const { formatName, formatMemberCount } = useCommunityLabels();
  return (
    <ListRow
      leading={<CommunityThumbnail cover={community.cover} size={thumbnailSize} />}
      title={formatName(community)}
      subtitle={formatMemberCount(community.memberCount)}
      onPress={() => navigation.push('CommunityDetail', { communityId: community.id })}
      {...rowProps}
    />
  );
}
