import { StyleSheet } from 'react-native';
import { Logo, Screen, Spinner } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

/** Continues the splash screen while the session is being opened or closed. */
export function LaunchScreen() {
  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      <Logo size={96} />
      <Spinner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});
