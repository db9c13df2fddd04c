import { StyleSheet } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';

/** The frame and overlays that all tiles of the photo grid share. */
export const useTileStyles = createThemedStyles((colors) => ({
  tile: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.row,
  },
  image: { ...StyleSheet.absoluteFill, backgroundColor: colors.skeleton },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  cornerIcon: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
