import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Art } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { radii, shadows, spacing, useTheme } from '../../../theme/index.js';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

const ART_BY_STATE = {
  none: 'love-letter',
  active: 'sparkling-heart',
  expired: 'hourglass-not-done',
};

export function MembershipHero({ subscription, isActive }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatJstDate } = useFormatters();
  const inactiveState = subscription ? 'expired' : 'none';
  const state = isActive ? 'active' : inactiveState;
  const date = subscription && formatJstDate(subscription.endsAt);
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.hero}
    >
      <Art name={ART_BY_STATE[state]} size={64} />
      <AppText variant="heading" role="heading" isCentered>
        {t(`membership.hero.${state}.title`, { date })}
      </AppText>
      <AppText isCentered>{t(`membership.hero.${state}.message`, { date })}</AppText>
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
