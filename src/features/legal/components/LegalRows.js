import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/index.js';

const ICON_BY_DOCUMENT = { terms: 'document-text-outline', privacy: 'finger-print-outline' };

export function LegalRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return Object.entries(ICON_BY_DOCUMENT).map(([document, icon]) => (
    <ListRow
      key={document}
      icon={icon}
      title={t(`legal.${document}.title`)}
      onPress={() => navigation.navigate('Legal', { document })}
    />
  ));
}
