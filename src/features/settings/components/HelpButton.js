import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/index.js';

export function HelpButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="help-circle-outline"
      label={t('settings.help.title')}
      onPress={() => navigation.navigate('Help')}
      {...buttonProps}
    />
  );
}
