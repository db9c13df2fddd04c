import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ensureModeratorClaim } from '../../api/moderatorClaim.js';
import { IconButton, Logo, QueryFallback, Screen, ScreenHeader } from '../../components/index.js';
import { useApiClient } from '../../context/ServicesContext.js';
import { useOperationQuery } from '../../hooks/useOperation.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { spacing } from '../../theme/index.js';
import { QueuePane } from './components/QueuePane.js';
import { QueueSkeleton } from './components/QueueSkeleton.js';
import { QueueTabs } from './components/QueueTabs.js';
import { POLLING_INTERVAL_MS } from './hooks/useQueue.js';

const CLAIM_RETRY_COUNT = 4;

export function ConsoleScreen({ navigation }) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const [queueName, setQueueName] = useState('idSubmissions');
  const claim = useQuery({
    queryKey: queryKeys.moderatorClaim,
    queryFn: () => ensureModeratorClaim(apiClient),
    retry: CLAIM_RETRY_COUNT,
    staleTime: Infinity,
  });
  const hasClaim = claim.data === true;
  const counts = useOperationQuery({
    queryKey: queryKeys.moderationCounts,
    operation: 'getModerationCounts',
    enabled: hasClaim,
    refetchInterval: POLLING_INTERVAL_MS,
  });

  const header = (
    <>
      <ScreenHeader
        title={t('moderation.title')}
        leading={<Logo />}
        trailing={
          <IconButton
            icon="menu"
            label={t('moderation.menu.title')}
            onPress={() => navigation.navigate('Tools')}
          />
        }
      />
      <QueueTabs counts={counts.data} value={queueName} onChange={setQueueName} />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {hasClaim ? (
        <QueuePane key={queueName} queueName={queueName} />
      ) : (
        <View style={styles.fallback}>
          <QueryFallback query={claim} skeleton={<QueueSkeleton />} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
