import { View } from 'react-native';
import {
  createThemedStyles,
  MAX_CHROME_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../theme/index.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** `options` is `[{ value, label }]`. With `isTabList` it switches views; otherwise it is a field. */
export function SegmentedControl({ label, options, value, onChange, isTabList = false, style }) {
  const styles = useStyles();
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const roleProps = isTabList
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected };
        return (
          <Touchable
            key={String(option.value)}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
            {...roleProps}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onAccent' : 'textMuted'}
                isCentered
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card - spacing.xs,
  },
  selected: { backgroundColor: colors.accent },
  label: { fontSize: 14, lineHeight: 18 },
}));
