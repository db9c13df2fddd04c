import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Logo, Screen } from '../../components/index.js';
import { spacing, useTheme } from '../../theme/index.js';

/** Continues the splash screen while the session is being opened or closed. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      <Logo size={96} />
      <ActivityIndicator
        color={colors.accent}
        accessible
        accessibilityLabel={t('common.loading')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});
