import { PROFILE_TEXT_FIELDS } from '@hidamari/functions/domain/enums.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Chip, IconButton } from '../../../components/index.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { createThemedStyles, spacing } from '../../../theme/index.js';
import { createAction } from '../moderatorActions.js';
import { EvidenceImage } from './EvidenceImage.js';

const REVIEW_COLORS = { approved: 'success', pending: 'warning', rejected: 'danger' };

function PhotoGrid({ photos, onTakeDown }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const images = photos.map(({ image }) => image);
  return (
    <View style={styles.grid}>
      {photos.map(({ id, review }, index) => (
        <View key={id} style={[styles.cell, isLargeText && styles.wideCell]}>
          <EvidenceImage
            images={images}
            index={index}
            label={t('photos.position', { position: index + 1, total: photos.length })}
            isThumbnail
            style={styles.photo}
          />
          <AppText variant="captionStrong" color={REVIEW_COLORS[review]} isCentered>
            {t(`moderation.photos.reviews.${review}`)}
          </AppText>
          {onTakeDown && review !== 'rejected' && (
            <Chip
              isTinted
              label={t('moderation.actions.takeDownPhoto.label')}
              aria-label={t('moderation.member.takeDownPhoto', { position: index + 1 })}
              isDisabled={!isOnline}
              onPress={() => onTakeDown(id)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

function ProfileText({ fieldName, text, onClear }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const label = t(`moderation.fields.${fieldName}`);
  return (
    <View style={styles.field}>
      <View style={styles.texts}>
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
        <AppText>{text}</AppText>
      </View>
      {onClear && (
        <IconButton
          variant="tint"
          icon="trash-outline"
          label={t('moderation.member.clearField', { label })}
          isDisabled={!isOnline}
          onPress={() => onClear(fieldName)}
        />
      )}
    </View>
  );
}

/** A member's photos and unmasked text. With `onStartAction`, each of them can be removed. */
export function ProfileEvidence({ member, profile, photos, onStartAction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldNames = PROFILE_TEXT_FIELDS.filter((fieldName) => profile?.[fieldName]);
  const takeDownPhoto = (photoId) =>
    onStartAction(createAction('takeDownPhoto', member.nickname, { photoId }));
  const clearField = (fieldName) =>
    onStartAction(
      createAction('clearProfileText', t(`moderation.fields.${fieldName}`), {
        memberId: member.id,
        fields: [fieldName],
      }),
    );
  return (
    <Card title={t('moderation.member.profile')} style={styles.card}>
      {photos.length > 0 && (
        <PhotoGrid photos={photos} onTakeDown={onStartAction && takeDownPhoto} />
      )}
      {fieldNames.map((fieldName) => (
        <ProfileText
          key={fieldName}
          fieldName={fieldName}
          text={profile[fieldName]}
          onClear={onStartAction && clearField}
        />
      ))}
      {photos.length + fieldNames.length === 0 && (
        <AppText color="textMuted">{t('moderation.member.emptyProfile')}</AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { width: '31%', minWidth: 98, gap: spacing.xs },
  wideCell: { width: '48%' },
  photo: { aspectRatio: 8 / 9 },
  field: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
