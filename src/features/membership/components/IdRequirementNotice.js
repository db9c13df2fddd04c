import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';

/** Tells a member without an approved ID that a plan alone does not unlock messaging. */
export function IdRequirementNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { idStatus } = useMember();
  if (idStatus === 'approved') return null;
  const isPending = idStatus === 'pending';
  return (
    <Notice
      tone="warning"
      icon="shield-half"
      title={t('membership.idRequiredTitle')}
      message={t(isPending ? 'membership.idPendingMessage' : 'membership.idRequiredMessage')}
      actionLabel={t(isPending ? 'chat.lock.viewIdStatus' : 'chat.lock.verifyId')}
      onPress={() => navigation.navigate('Verification')}
    />
  );
}
