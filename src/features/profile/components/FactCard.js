import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';

/** A titled Card whose children are FactRows. */
export function FactCard({ title, children }) {
  return (
    <Card title={title} style={styles.card}>
      <View>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.sm },
});
