import { createThemedStyles, radii, shadows, spacing } from '../theme/index.js';

/** The frame that ListRow, its skeleton and rows with a layout of their own share. */
export const useRowStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  texts: { flex: 1, gap: 2 },
}));
