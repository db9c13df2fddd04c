import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppRefreshControl, QueryFallback, StateView } from '../../../components/index.js';
import { useErrorToast } from '../../../hooks/useErrorToast.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { queryKeys } from '../../../storage/queryKeys.js';
import { spacing } from '../../../theme/index.js';
import { useModeratorActions } from '../hooks/useModeratorActions.js';
import { useQueue } from '../hooks/useQueue.js';
import { QUEUE_DEFINITIONS } from '../queueDefinitions.js';
import { IdReview } from '../queues/IdReview.js';
import { PhotoReview } from '../queues/PhotoReview.js';
import { ProposalReview } from '../queues/ProposalReview.js';
import { ReportReview } from '../queues/ReportReview.js';
import { DecisionBar } from './DecisionBar.js';
import { ItemHeader } from './ItemHeader.js';
import { QueueListSheet } from './QueueListSheet.js';
import { QueueSkeleton } from './QueueSkeleton.js';
import { ReasonSheet } from './ReasonSheet.js';

const REVIEW_BY_QUEUE_NAME = {
  idSubmissions: IdReview,
  photos: PhotoReview,
  reports: ReportReview,
  proposals: ProposalReview,
};

function useManualRefresh() {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    if (!isOnline) return;
    setIsRefreshing(true);
    await queryClient
      .invalidateQueries({ queryKey: queryKeys.moderation }, { throwOnError: true })
      .catch(showErrorToast);
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshQueries };
}

function EmptyQueue({ queueName, query, isRefreshing, onRefresh }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.data || query.hasNextPage) {
    return <QueryFallback query={query} skeleton={<QueueSkeleton />} />;
  }
  return (
    <StateView
      art={QUEUE_DEFINITIONS[queueName].art}
      title={t(`moderation.queues.${queueName}.emptyTitle`)}
      message={t(`moderation.queues.${queueName}.emptyMessage`)}
      action={{
        label: t('moderation.queue.refresh'),
        isBusy: isRefreshing,
        isDisabled: !isOnline,
        onPress: onRefresh,
      }}
    />
  );
}

/** The current item of one queue above its decisions. A decision moves on to the next item. */
export function QueuePane({ queueName }) {
  const { t } = useTranslation();
  const queue = useQueue(queueName);
  const { isRefreshing, refreshQueries } = useManualRefresh();
  const [isListOpen, setIsListOpen] = useState(false);
  const { startAction, pendingActionName, reasonSheetProps } = useModeratorActions({
    staleQueryKey: queryKeys.moderationCounts,
    onResolved: (action) => queue.markResolved(action.resolvedIds),
  });
  const { item, query } = queue;
  const Review = REVIEW_BY_QUEUE_NAME[queueName];

  return (
    <>
      <ScrollView
        // Each item starts scrolled to the top.
        key={item?.id}
        contentContainerStyle={styles.content}
        refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refreshQueries} />}
      >
        {item ? (
          <Review
            item={item}
            header={
              <ItemHeader
                queueName={queueName}
                queue={queue}
                onOpenList={() => setIsListOpen(true)}
              />
            }
            onReload={refreshQueries}
          />
        ) : (
          <EmptyQueue
            queueName={queueName}
            query={query}
            isRefreshing={isRefreshing}
            onRefresh={refreshQueries}
          />
        )}
      </ScrollView>
      {item && (
        <DecisionBar
          decisions={QUEUE_DEFINITIONS[queueName].listDecisions(item)}
          pendingActionName={pendingActionName}
          onDecide={startAction}
        />
      )}
      <QueueListSheet
        queue={queue}
        title={t(`moderation.queues.${queueName}.title`)}
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
      />
      <ReasonSheet {...reasonSheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
