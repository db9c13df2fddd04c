import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';

/** Related rows under an optional heading. */
export function RowGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="label" color="textMuted" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
});
