import { createThemedStyles, radii, sizes, spacing, typography } from '../theme/index.js';

/** The frame and text that TextField, SelectField and SearchField share. */
export const useInputStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
  },
}));
