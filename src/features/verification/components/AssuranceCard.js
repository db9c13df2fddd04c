import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Art, Icon } from '../../../components/index.js';
import { radii, spacing, useTheme } from '../../../theme/index.js';

const ICON_BY_ASSURANCE = { unlocks: 'heart', private: 'eye-off', erased: 'trash' };

export function AssuranceCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.card}>
      <Art name="identification-card" size={64} />
      <View style={styles.assurances}>
        {Object.entries(ICON_BY_ASSURANCE).map(([assurance, icon]) => (
          <View key={assurance} style={styles.assurance}>
            <Icon name={icon} size={16} color="accent" style={styles.icon} />
            <AppText variant="captionStrong" style={styles.text}>
              {t(`verification.assurances.${assurance}`)}
            </AppText>
          </View>
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: 18,
    borderRadius: radii.card,
  },
  assurances: { flex: 1, gap: spacing.sm },
  assurance: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});
