import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  OfflineBanner,
  PagedList,
  QueryFallback,
  Screen,
  ScreenHeader,
  StateView,
} from '../../components/index.js';
import { usePagedOperation } from '../../hooks/usePagedOperation.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { createThemedStyles, radii, shadows, spacing } from '../../theme/index.js';
import { CommunityCover } from './components/CommunityCover.js';
import { CommunityMemberRow } from './components/CommunityMemberRow.js';
import { CommunityOverview } from './components/CommunityOverview.js';
import { PinButton } from './components/PinButton.js';
import { RelatedCommunities } from './components/RelatedCommunities.js';
import { useCommunityCatalog } from './hooks/useCommunityCatalog.js';
import { useCommunityLabels } from './hooks/useCommunityLabels.js';
import { useMemberships } from './hooks/useMemberships.js';

const COVER_HEIGHT = 188;
// The scroll offset at which the cover has passed behind the header.
const SOLID_HEADER_OFFSET = COVER_HEIGHT - 60;

const renderMemberRow = ({ item }) => <CommunityMemberRow member={item} />;

function CommunityDetail({ catalog, community }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { formatName } = useCommunityLabels();
  const memberships = useMemberships();
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const members = usePagedOperation({
    queryKey: queryKeys.communityMembers(community.id),
    operation: 'listCommunityMembers',
    input: { communityId: community.id },
  });
  const isJoined = memberships.joinedIds.includes(community.id);

  function refreshCommunity() {
    catalog.query.refetch();
    return members.refresh();
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <CommunityCover
        cover={community.cover}
        artSize={108}
        style={[styles.cover, { height: COVER_HEIGHT + insets.top, paddingTop: insets.top }]}
      />
      <OfflineBanner savedAt={members.query.dataUpdatedAt} style={styles.banner} />
      <CommunityOverview community={community} memberships={memberships} />
      <RelatedCommunities communities={catalog.communities} community={community} />
      <AppText variant="rowTitle" role="heading">
        {t('communities.members')}
      </AppText>
    </View>
  );

  return (
    <Screen isFullBleed isScrollable={false}>
      {/* Covers are pale in both colour schemes. */}
      {isFocused && !isHeaderSolid && <StatusBar style="dark" />}
      <View style={[styles.header, { paddingTop: insets.top }, isHeaderSolid && styles.solid]}>
        <ScreenHeader
          title={isHeaderSolid && formatName(community)}
          trailing={
            isJoined && (
              <PinButton
                unpinnedVariant="surface"
                style={styles.pinButton}
                community={community}
                memberships={memberships}
              />
            )
          }
        />
      </View>
      <PagedList
        list={{ ...members, refresh: refreshCommunity }}
        renderItem={renderMemberRow}
        ListHeaderComponent={listHeader}
        emptyState={
          <StateView
            art="seedling"
            title={t('communities.noMembersTitle')}
            message={t('communities.noMembersMessage')}
          />
        }
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > SOLID_HEADER_OFFSET)
        }
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
}

export function CommunityDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  // Always refetched, for the current count and for a community that was approved a moment ago.
  const catalog = useCommunityCatalog({ staleTime: 0 });
  const community = catalog.communitiesById[route.params.communityId];
  if (community) return <CommunityDetail catalog={catalog} community={community} />;

  const { query } = catalog;
  return (
    <Screen header={<ScreenHeader />}>
      {query.isSuccess && query.fetchStatus === 'idle' ? (
        <StateView
          art="leaf-fluttering-in-wind"
          title={t('communities.goneTitle')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solid: { backgroundColor: colors.background, ...shadows.row },
  pinButton: { borderRadius: radii.input },
  listContent: { paddingTop: 0 },
  listHeader: { gap: spacing.lg, paddingBottom: spacing.md },
  cover: { marginHorizontal: -spacing.screen },
  banner: { marginHorizontal: 0, marginBottom: 0 },
}));
