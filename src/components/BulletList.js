import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';

/** `items` are strings. Other props go to each item's AppText. */
export function BulletList({ items, ...textProps }) {
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <AppText variant={textProps.variant} color="accent" aria-hidden>
            •
          </AppText>
          <AppText style={styles.text} {...textProps}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
