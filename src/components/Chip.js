import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const SELECTION_PROP_BY_ROLE = {
  button: 'aria-selected',
  tab: 'aria-selected',
  radio: 'aria-checked',
  checkbox: 'aria-checked',
};

/** A pressable pill. Its touch target is higher than the pill, so rows need no vertical gap. */
export function Chip({ label, icon, role = 'button', isSelected = false, isTinted, ...props }) {
  const styles = useStyles();
  const selectionProps = { [SELECTION_PROP_BY_ROLE[role]]: isSelected };
  return (
    <Touchable role={role} label={label} style={styles.target} {...selectionProps} {...props}>
      <View style={[styles.pill, isTinted && styles.tinted, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={isSelected ? 'onAccent' : 'accent'} />}
        <AppText
          variant="captionStrong"
          color={isSelected ? 'onAccent' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Wraps Chips onto as many lines as they need. */
export function ChipGroup({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.group, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: { borderColor: colors.tint, backgroundColor: colors.tint },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
