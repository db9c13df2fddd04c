import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { COLORS_BY_TONE } from './tones.js';
import { Touchable } from './Touchable.js';

/** An inline hint, warning or error. With `actionLabel` and `onPress`, all of it is pressable. */
export function Notice({ icon, title, message, tone = 'tint', actionLabel, onPress, style }) {
  const { colors } = useTheme();
  const toneColors = COLORS_BY_TONE[tone];
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { role: tone === 'danger' ? 'alert' : undefined };
  return (
    <Container
      style={[styles.notice, { backgroundColor: colors[toneColors.background] }, style]}
      {...containerProps}
    >
      <Icon name={icon} size={18} color={toneColors.icon} />
      <View style={styles.texts}>
        {title && (
          <AppText variant="captionStrong" color={toneColors.text}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="caption" color={toneColors.text}>
            {message}
          </AppText>
        )}
        {actionLabel && (
          <AppText variant="captionStrong" color={toneColors.icon}>
            {actionLabel}
          </AppText>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: radii.row,
  },
  texts: { flex: 1, gap: spacing.xs / 2 },
});
