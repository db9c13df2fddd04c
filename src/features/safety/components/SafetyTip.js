import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ArtTile, BulletList, Card } from '../../../components/index.js';
import { radii, spacing } from '../../../theme/index.js';

export function SafetyTip({ topic, art, gradientIndex }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ArtTile name={art} size={34} gradientIndex={gradientIndex} style={styles.tile} />
        <AppText variant="rowTitle" role="heading" style={styles.title}>
          {t(`safety.guide.tips.${topic}.title`)}
        </AppText>
      </View>
      <BulletList items={t(`safety.guide.tips.${topic}.points`, { returnObjects: true })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 52, height: 52, borderRadius: radii.input },
  title: { flex: 1 },
});
