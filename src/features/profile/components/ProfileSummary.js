import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Tag, VerifiedTag } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';

/** The name and headline facts of a MemberCard or MemberProfile. */
export function ProfileSummary({ member }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNameAndAge, formatPrefecture, formatChildren, joinDetails } = useFormatters();
  const { prefecture, occupation, heightCm, activity, marriageIntent } = member;
  const height = heightCm && t('profile.height', { heightCm });

  return (
    <View style={styles.summary}>
      <View style={styles.wrappingRow}>
        <AppText variant="title" role="heading" style={styles.name}>
          {formatNameAndAge(member)}
        </AppText>
        {member.isVerified && <VerifiedTag />}
      </View>
      <AppText color="textMuted">
        {joinDetails([formatPrefecture(prefecture), occupation, height])}
      </AppText>
      <View style={styles.activity}>
        <View style={[styles.activityDot, activity === 'today' && styles.activeTodayDot]} />
        <AppText variant="caption" color="textMuted">
          {t(`common.activity.${activity}`)}
        </AppText>
        {member.likeState === 'received' && (
          <View style={styles.likesYou}>
            <Icon name="heart" size={13} color="accent" />
            <AppText variant="captionStrong" color="accent">
              {t('profile.detail.likesYou')}
            </AppText>
          </View>
        )}
      </View>
      <View style={[styles.wrappingRow, styles.tags]}>
        <Tag tone="surface" icon="people" label={formatChildren(member)} />
        {marriageIntent && (
          <Tag
            tone="surface"
            icon="diamond"
            label={t(`common.marriageIntents.${marriageIntent}`)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: spacing.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  activity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  activityDot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  activeTodayDot: { backgroundColor: colors.success },
  likesYou: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 6 },
  tags: { marginTop: spacing.sm },
}));
