import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon.js';
import { Tag } from './Tag.js';

/** The green shield beside a name. */
export function VerifiedMark({ size = 18 }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('common.idVerified')} accessible>
      <Icon name="shield-checkmark" size={size} color="success" />
    </View>
  );
}

export function VerifiedTag() {
  const { t } = useTranslation();
  return <Tag icon="shield-checkmark" tone="success" label={t('common.idVerified')} />;
}
