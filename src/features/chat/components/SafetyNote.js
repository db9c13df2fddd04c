import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';

export function SafetyNote() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkProps = useMember().status === 'active' && {
    actionLabel: t('chat.safetyGuide'),
    onPress: () => navigation.navigate('SafetyGuide'),
  };
  return <Notice icon="shield-checkmark" message={t('chat.safetyNote')} {...linkProps} />;
}
