import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../components/index.js';
import { COLORS_BY_TONE } from '../../../components/tones.js';
import { MAX_CHROME_FONT_SCALE, radii, spacing, useTheme } from '../../../theme/index.js';

/** A Tag of a fixed height; `isCompact` makes it fit a small tile on a 320 pt screen. */
export function TileBadge({ label, icon, tone, isCompact, style }) {
  const { colors } = useTheme();
  const toneColors = COLORS_BY_TONE[tone];
  return (
    <View
      style={[
        styles.badge,
        isCompact && styles.compact,
        { backgroundColor: colors[toneColors.background] },
        style,
      ]}
    >
      <Icon name={icon} size={isCompact ? 12 : 14} color={toneColors.icon} />
      <AppText
        variant={isCompact ? 'micro' : 'captionStrong'}
        color={toneColors.text}
        numberOfLines={1}
        maxFontSizeMultiplier={isCompact ? 1 : MAX_CHROME_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.round,
  },
  compact: { gap: 2, paddingHorizontal: 5, paddingVertical: spacing.xs - 1 },
});
