import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';

/** The large title that opens a screen's content, with an optional sentence below it. */
export function PageTitle({ title, subtitle }) {
  return (
    <View style={styles.texts}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {Boolean(subtitle) && <AppText color="textMuted">{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, marginBottom: spacing.xs },
});
