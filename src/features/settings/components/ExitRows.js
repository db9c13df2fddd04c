import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../components/index.js';
import { useSignOutConfirmation } from '../hooks/useSignOutConfirmation.js';

/** Sign out and Delete account. */
export function ExitRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSignOut = useSignOutConfirmation();
  return (
    <RowGroup>
      <ListRow
        icon="log-out-outline"
        title={t('common.signOut')}
        trailing={null}
        onPress={confirmSignOut}
      />
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('settings.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
