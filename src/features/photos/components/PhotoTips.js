import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ArtTile, Card } from '../../../components/index.js';
import { radii, spacing } from '../../../theme/index.js';

const TIPS = [
  { name: 'smile', art: 'grinning-face-with-smiling-eyes', gradientIndex: 0 },
  { name: 'daylight', art: 'sun', gradientIndex: 1 },
  { name: 'hobby', art: 'camping', gradientIndex: 2 },
];

export function PhotoTips() {
  const { t } = useTranslation();
  return (
    <Card title={t('photos.tips.title')} style={styles.card}>
      {TIPS.map(({ name, art, gradientIndex }) => (
        <View key={name} style={styles.tip}>
          <ArtTile name={art} size={26} gradientIndex={gradientIndex} style={styles.art} />
          <AppText style={styles.text}>{t(`photos.tips.${name}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  art: { width: 40, height: 40, borderRadius: radii.input },
  text: { flex: 1 },
});
