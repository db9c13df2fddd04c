import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/index.js';

/** A spinner that stands alone, and so announces "Loading" itself. */
export function Spinner({ style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      color={colors.accent}
      accessible
      accessibilityLabel={t('common.loading')}
      style={style}
    />
  );
}
