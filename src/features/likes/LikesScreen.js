import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Logo, Screen, ScreenHeader, SegmentedControl } from '../../components/index.js';
import { useOperationMutation } from '../../hooks/useOperation.js';
import { usePagedOperation } from '../../hooks/usePagedOperation.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { spacing } from '../../theme/index.js';
import { LikeList } from './components/LikeList.js';
import { useLikeSummary } from './hooks/useLikeSummary.js';
import { removeReceivedLike } from './likeCache.js';

const QUERY_BY_DIRECTION = {
  received: { queryKey: queryKeys.receivedLikes, operation: 'listReceivedLikes' },
  sent: { queryKey: queryKeys.sentLikes, operation: 'listSentLikes' },
};

export function LikesScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [direction, setDirection] = useState('received');
  const list = usePagedOperation(QUERY_BY_DIRECTION[direction]);
  const summary = useLikeSummary();
  const { mutate: skipLike } = useOperationMutation('skipLike', {
    onSuccess: (_, { memberId }) => removeReceivedLike(queryClient, memberId),
  });
  useRefetchOnFocus(QUERY_BY_DIRECTION[direction].queryKey);
  useRefetchOnFocus(queryKeys.likeSummary);

  function refreshLikes() {
    queryClient.invalidateQueries({ queryKey: queryKeys.likeSummary });
    return list.refresh();
  }

  const receivedLabel = summary?.receivedCount
    ? t('likes.receivedWithCount', { receivedCount: summary.receivedCount })
    : t('likes.received');

  return (
    <Screen
      isScrollable={false}
      savedAt={list.query.dataUpdatedAt}
      header={<ScreenHeader title={t('common.tabs.Likes')} leading={<Logo />} />}
    >
      <View style={styles.controls}>
        <SegmentedControl
          isTabList
          label={t('common.tabs.Likes')}
          options={[
            { value: 'received', label: receivedLabel },
            { value: 'sent', label: t('likes.sent') },
          ]}
          value={direction}
          onChange={setDirection}
        />
        {summary && (
          <AppText variant="caption" color="textMuted" isCentered>
            {t('likes.remaining', { count: summary.remainingLikeCount })}
          </AppText>
        )}
      </View>
      <LikeList
        key={direction}
        direction={direction}
        list={{ ...list, refresh: refreshLikes }}
        onSkip={direction === 'received' ? skipLike : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
