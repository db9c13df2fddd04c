import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Art, BulletList, Card, Screen, ScreenHeader } from '../../components/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';

const ART_BY_DOCUMENT = { terms: 'handshake', privacy: 'locked' };

export function LegalScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { supportEmail } = useServices().appInfo;
  const { document } = route.params;
  const { title, summary, sections } = t(`legal.${document}`, {
    returnObjects: true,
    supportEmail,
  });

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <View style={styles.summary}>
        <View style={styles.summaryHeading}>
          <Art name={ART_BY_DOCUMENT[document]} size={36} />
          <AppText variant="header" role="heading" style={styles.summaryTitle}>
            {t('legal.summaryTitle')}
          </AppText>
        </View>
        <BulletList items={summary} variant="bodyStrong" />
      </View>
      {sections.map((section, sectionIndex) => (
        <Card
          key={section.title}
          title={`${sectionIndex + 1}. ${section.title}`}
          style={styles.section}
        >
          <BulletList items={section.items} selectable />
        </Card>
      ))}
      <AppText variant="caption" color="textMuted" isCentered>
        {t('legal.effectiveDate')}
      </AppText>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: spacing.md, padding: 18, borderRadius: radii.card, backgroundColor: colors.tint },
  summaryHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryTitle: { flex: 1 },
  section: { gap: spacing.md },
}));
