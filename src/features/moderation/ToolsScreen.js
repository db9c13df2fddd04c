import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, ScreenHeader } from '../../components/index.js';
import { useSession } from '../../context/SessionContext.js';
import { LanguageRow } from '../settings/components/LanguageRow.js';
import { useSignOutConfirmation } from '../settings/hooks/useSignOutConfirmation.js';

export function ToolsScreen({ navigation }) {
  const { t } = useTranslation();
  const { authUser } = useSession();
  const confirmSignOut = useSignOutConfirmation({ message: t('moderation.menu.signOutMessage') });
  return (
    <Screen header={<ScreenHeader title={t('moderation.menu.title')} />}>
      <RowGroup title={t('moderation.title')}>
        <ListRow
          icon="search-outline"
          title={t('moderation.lookup.title')}
          subtitle={t('moderation.menu.lookupHint')}
          onPress={() => navigation.navigate('MemberLookup')}
        />
        <ListRow
          icon="receipt-outline"
          title={t('moderation.audit.title')}
          subtitle={t('moderation.menu.auditHint')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      </RowGroup>
      <RowGroup title={t('moderation.menu.account')}>
        <LanguageRow />
        <ListRow
          icon="log-out-outline"
          title={t('common.signOut')}
          subtitle={authUser?.email}
          trailing={null}
          onPress={confirmSignOut}
        />
      </RowGroup>
    </Screen>
  );
}
