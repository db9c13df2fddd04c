import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { COLORS_BY_TONE } from './tones.js';

/** A pill that states a fact and cannot be pressed. */
export function Tag({ label, icon, tone = 'tint', style }) {
  const { colors } = useTheme();
  const toneColors = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[toneColors.background] }, style]}>
      {icon && <Icon name={icon} size={14} color={toneColors.icon} />}
      <AppText variant="captionStrong" color={toneColors.text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
