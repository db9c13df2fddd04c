import { useTranslation } from 'react-i18next';
import { PagedList, Screen, ScreenHeader, StateView } from '../../components/index.js';
import { usePagedOperation } from '../../hooks/usePagedOperation.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { AuditEntryRow } from './components/AuditEntryRow.js';

export function AuditLogScreen({ navigation }) {
  const { t } = useTranslation();
  const list = usePagedOperation({ queryKey: queryKeys.auditLog, operation: 'listAuditLog' });

  function renderEntry({ item: entry }) {
    const openMember = () => navigation.push('ModeratedMember', { memberId: entry.targetId });
    return <AuditEntryRow entry={entry} onPress={entry.targetNickname ? openMember : undefined} />;
  }

  return (
    <Screen header={<ScreenHeader title={t('moderation.audit.title')} />} isScrollable={false}>
      <PagedList
        list={list}
        renderItem={renderEntry}
        emptyState={
          <StateView
            art="open-book"
            title={t('moderation.audit.emptyTitle')}
            message={t('moderation.audit.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
