import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Art } from './Art.js';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** The gradient card with an illustration that opens a screen. */
export function HeroCard({ art, title, message }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.hero}
    >
      <Art name={art} size={64} />
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    ...shadows.card,
  },
});
