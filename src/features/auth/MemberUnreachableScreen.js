import { useTranslation } from 'react-i18next';
import { Button, Screen, StateView } from '../../components/index.js';
import { useSession } from '../../context/SessionContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';

/** Shown to a signed-in user whose users document has neither arrived nor been cached. */
export function MemberUnreachableScreen() {
  const { t } = useTranslation();
  const { reloadMember, signOut } = useSession();
  const isOnline = useIsOnline();
  return (
    <Screen footer={<Button variant="text" label={t('common.signOut')} onPress={signOut} />}>
      {isOnline ? (
        <StateView
          art="cloud-with-rain"
          title={t('auth.unreachable.title')}
          message={t('errors.timeout')}
          action={{ label: t('common.retry'), onPress: reloadMember }}
        />
      ) : (
        <StateView
          art="satellite-antenna"
          title={t('common.offlineTitle')}
          message={t('auth.unreachable.offline')}
        />
      )}
    </Screen>
  );
}
