import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, IconButton, ListCell, Spinner } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { radii, shadows, sizes, spacing } from '../../../theme/index.js';
import { ChatScrollView } from './ChatScrollView.js';
import { MessageRow } from './MessageRow.js';
import { SafetyNote } from './SafetyNote.js';

// As a fraction of the list's height: nearer the end than this, new messages scroll into view.
const END_THRESHOLD = 0.3;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

const getRowId = (row) => row.id;
const getRowType = (row) => (row.isOwn ? 'own' : 'partner');
const renderRow = ({ item }) => <MessageRow {...item} />;

function OlderMessagesStatus({ query }) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <AppText variant="caption" color="textMuted" isCentered>
        {t('chat.olderOffline')}
      </AppText>
    );
  }
  if (query.isFetchNextPageError) {
    return <Button variant="text" label={t('chat.loadOlder')} onPress={query.fetchNextPage} />;
  }
  return <Spinner />;
}

export function MessageList({ listRef, rows, query }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Null while the end of the list is in view.
  const [lastSeenSentAt, setLastSeenSentAt] = useState(null);
  const receivedRows = rows.filter(({ isOwn }) => !isOwn);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isNearEnd = endDistance <= layoutMeasurement.height * END_THRESHOLD;
    setLastSeenSentAt((sentAt) =>
      isNearEnd ? null : (sentAt ?? receivedRows.at(-1)?.sentAt ?? 0),
    );
  }

  const listHeader = (
    <View style={styles.header}>
      {query.hasNextPage ? <OlderMessagesStatus query={query} /> : <SafetyNote />}
    </View>
  );

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowType}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        renderScrollComponent={ChatScrollView}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={listHeader}
        onStartReached={() => query.hasNextPage && query.fetchNextPage()}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
      />
      {lastSeenSentAt !== null && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.jumpAnchor}>
          <IconButton
            icon="chevron-down"
            label={t('chat.jumpToLatest')}
            badgeCount={receivedRows.filter(({ sentAt }) => sentAt > lastSeenSentAt).length}
            onPress={() => listRef.current.scrollToEnd({ animated: true })}
            style={styles.jumpButton}
          />
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: {
    minHeight: sizes.touchTarget + spacing.xxl,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  jumpAnchor: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  jumpButton: { borderRadius: radii.round, ...shadows.floating },
});
