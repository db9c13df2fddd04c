import { createThemedStyles, radii, shadows, spacing } from '../../../theme/index.js';

const RESULT_PHOTO_ASPECT_RATIO = 1.05;

/** The frame that member cards, ad cards and their skeleton share. */
export const useResultCardStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  photo: { width: '100%', aspectRatio: RESULT_PHOTO_ASPECT_RATIO },
  photoTag: { position: 'absolute', top: 14, left: 14 },
  body: { gap: spacing.sm, padding: 18, paddingTop: spacing.lg },
}));
