import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../hooks/useErrorToast.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { spacing } from '../theme/index.js';
import { AppRefreshControl } from './AppRefreshControl.js';
import { ListCell } from './ListCell.js';
import { QueryFallback } from './QueryFallback.js';
import { RetryNotice } from './RetryNotice.js';
import { Spinner } from './Spinner.js';

// FlashList anchors the first visible row by default, which would hide rows added at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

function RowSeparator() {
  return <View style={styles.separator} />;
}

function PagingFooter({ query }) {
  if (query.isFetchingNextPage && !query.isPaused) {
    return <Spinner style={styles.footer} />;
  }
  if (!query.isFetchNextPageError) return null;
  return <RetryNotice error={query.error} onRetry={query.fetchNextPage} style={styles.footer} />;
}

/**
 * A FlashList over the result of `usePagedOperation`, with pull-to-refresh, the paging footer, and
 * the loading, offline, error and empty states. Other props go to FlashList.
 */
export function PagedList({ list, skeleton, emptyState, contentContainerStyle, ...listProps }) {
  const { query, items, refresh } = list;
  const isOnline = useIsOnline();
  const showErrorToast = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    if (!isOnline) return;
    setIsRefreshing(true);
    const { error } = await refresh();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  function handleEndReached() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowSeparator}
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={<PagingFooter query={query} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <AppRefreshControl refreshing={isRefreshing && isOnline} onRefresh={handleRefresh} />
      }
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  separator: { height: spacing.md },
  footer: { marginTop: spacing.lg },
});
