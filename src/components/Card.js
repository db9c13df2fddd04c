import { View } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';

export function Card({ title, subtitle, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title && (
        <View style={styles.heading}>
          <AppText variant="rowTitle" role="heading">
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.lg,
    padding: 18,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  heading: { gap: spacing.xs },
}));
