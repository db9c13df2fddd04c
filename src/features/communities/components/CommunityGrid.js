import { StyleSheet, View } from 'react-native';
import { PagedList, Skeleton } from '../../../components/index.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { spacing } from '../../../theme/index.js';
import { CommunityCard, CommunityCardSkeleton } from './CommunityCard.js';

const SKELETON_CARD_COUNT = 6;
// Each card has this margin on every side.
const HALF_GAP = spacing.md / 2;

function GridSkeleton({ columnCount }) {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, cardIndex) => (
        <View key={cardIndex} style={{ width: `${100 / columnCount}%` }}>
          <CommunityCardSkeleton />
        </View>
      ))}
    </Skeleton>
  );
}

/** Cover cards over a PagedList `list`. `memberships` is the result of `useMemberships`. */
export function CommunityGrid({ memberships, isLoading, emptyState, onOpen, ...listProps }) {
  const columnCount = useIsLargeText() ? 1 : 2;
  const skeleton = <GridSkeleton columnCount={columnCount} />;
  return (
    <PagedList
      numColumns={columnCount}
      renderItem={({ item: community }) => (
        <CommunityCard
          community={community}
          memberCount={memberships.getMemberCount(community)}
          isJoined={memberships.joinedIds.includes(community.id)}
          onOpen={onOpen}
          onJoinedChange={memberships.setIsJoined}
        />
      )}
      skeleton={skeleton}
      emptyState={isLoading ? skeleton : emptyState}
      ItemSeparatorComponent={null}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - HALF_GAP },
  header: { paddingHorizontal: HALF_GAP },
  footer: { paddingHorizontal: HALF_GAP, paddingTop: HALF_GAP },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
});
