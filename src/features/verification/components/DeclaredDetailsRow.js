import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';

/** The details that a moderator compares with the ID, and the way to correct them. */
export function DeclaredDetailsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gender, birthDate } = useMember();
  const { formatBirthDate, joinDetails } = useFormatters();
  return (
    <ListRow
      icon="create-outline"
      title={t('verification.checkDetails')}
      subtitle={joinDetails([formatBirthDate(birthDate), t(`common.genders.${gender}`)])}
      onPress={() => navigation.navigate('BasicInfoEdit')}
    />
  );
}
