import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Notice } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { createThemedStyles, spacing } from '../../../theme/index.js';
import { EvidenceImage } from '../components/EvidenceImage.js';

const ID_CARD_ASPECT_RATIO = 1.586;

function DeclaredDetail({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.detail}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function IdReview({ item, header, onReload }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBirthDate } = useFormatters();
  const { id, member, documentType, documentUrl, selfieUrl } = item;
  const documentName = t(`common.idDocumentTypes.${documentType}`);
  const images = [
    { key: `${id}-document`, url: documentUrl },
    { key: `${id}-selfie`, url: selfieUrl },
  ];
  return (
    <>
      <Card style={styles.card}>
        {header}
        <EvidenceImage
          images={images}
          label={documentName}
          onReload={onReload}
          style={styles.document}
        />
        <View style={styles.comparison}>
          <EvidenceImage
            images={images}
            index={1}
            label={t('verification.review.selfie')}
            onReload={onReload}
            style={styles.selfie}
          />
          <View style={styles.details}>
            <AppText variant="label" color="textMuted" role="heading" style={styles.heading}>
              {t('moderation.id.mustMatch')}
            </AppText>
            <DeclaredDetail
              label={t('moderation.facts.birthDate')}
              value={formatBirthDate(member.birthDate)}
            />
            <DeclaredDetail
              label={t('moderation.facts.age')}
              value={t('moderation.facts.ageValue', { age: member.age })}
            />
            <DeclaredDetail label={t('moderation.id.document')} value={documentName} />
            <DeclaredDetail label={t('moderation.id.face')} value={t('moderation.id.samePerson')} />
          </View>
        </View>
      </Card>
      <Notice icon="trash-outline" message={t('moderation.id.erasure')} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  document: { aspectRatio: ID_CARD_ASPECT_RATIO },
  comparison: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  selfie: { width: '37%', aspectRatio: 0.7 },
  details: { flex: 1 },
  heading: { marginBottom: 6 },
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
}));
