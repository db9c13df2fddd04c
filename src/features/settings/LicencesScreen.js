import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Screen, ScreenHeader, Tag } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { ART_CREDITS, LICENCE_TEXTS, SOFTWARE_CREDITS } from './credits.js';

function CreditsCard({ title, credits }) {
  return (
    <Card title={title}>
      {credits.map(({ name, notice, licence }) => (
        <View key={name} accessible style={styles.credit}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {notice}
            </AppText>
          </View>
          <Tag tone="neutral" label={licence} />
        </View>
      ))}
    </Card>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.licences.title')} />}>
      <AppText color="textMuted">{t('settings.licences.intro')}</AppText>
      <CreditsCard title={t('settings.licences.art')} credits={ART_CREDITS} />
      <CreditsCard title={t('settings.licences.software')} credits={SOFTWARE_CREDITS} />
      {Object.entries(LICENCE_TEXTS).map(([licence, text]) => (
        <Card key={licence} title={licence}>
          <AppText variant="caption" color="textMuted" selectable>
            {text}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  credit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
