import { PAGE_SIZE } from '@hidamari/functions/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchOlderBlockedMembers, subscribeToBlockedMembers } from '../../api/blocks.js';
import { Notice, PagedList, Screen, ScreenHeader, StateView } from '../../components/index.js';
import { useApiClient } from '../../context/ServicesContext.js';
import { useLiveList } from '../../hooks/useLiveList.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { spacing } from '../../theme/index.js';
import { BlockedMemberRow } from './components/BlockedMemberRow.js';

const renderRow = ({ item }) => <BlockedMemberRow member={item} />;

export function BlockedMembersScreen({ navigation }) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const list = useLiveList({
    queryKey: queryKeys.blockedMembers,
    subscribe: (onData, onError) => subscribeToBlockedMembers(apiClient, onData, onError),
    fetchOlder: (oldestId) => fetchOlderBlockedMembers(apiClient, oldestId),
    pageSize: PAGE_SIZE,
    sortField: 'blockedAt',
  });
  const explanation = (
    <Notice icon="eye-off" message={t('safety.blocked.note')} style={styles.note} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('safety.blocked.title')} />}
      savedAt={list.query.dataUpdatedAt}
      isScrollable={false}
    >
      <PagedList
        list={list}
        renderItem={renderRow}
        ListHeaderComponent={list.items.length > 0 ? explanation : null}
        emptyState={
          <StateView
            art="dove"
            title={t('safety.blocked.emptyTitle')}
            message={t('safety.blocked.emptyMessage')}
            action={{
              variant: 'secondary',
              label: t('safety.report.openGuide'),
              onPress: () => navigation.navigate('SafetyGuide'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: spacing.md },
});
