import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Card, Notice } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { spacing } from '../../../theme/index.js';
import { FactRow } from '../../profile/components/FactRow.js';
import { MemberTags, TagRow } from './MemberTags.js';

export function MemberOverview({ member, email, photo }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { nickname, birthDate, gender, prefecture, statusReason, createdAt } = member;
  const isStaffOnly = birthDate === null;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Avatar photo={photo} size={68} />
        <View style={styles.titles}>
          <AppText variant="heading" role="heading">
            {isStaffOnly ? nickname : formatters.formatNameAndAge(member)}
          </AppText>
          <TagRow>
            <MemberTags member={member} />
          </TagRow>
        </View>
      </View>
      {statusReason && (
        <Notice tone="danger" icon="ban" message={formatters.formatReviewReason(statusReason)} />
      )}
      <View>
        <FactRow isParagraph label={t('auth.email')} value={email} />
        {!isStaffOnly && (
          <>
            <FactRow
              label={t('moderation.facts.birthDate')}
              value={formatters.formatBirthDate(birthDate)}
            />
            <FactRow label={t('moderation.facts.gender')} value={t(`common.genders.${gender}`)} />
            <FactRow
              label={t('moderation.facts.prefecture')}
              value={formatters.formatPrefecture(prefecture)}
            />
            <FactRow label={t('profile.detail.family')} value={formatters.formatChildren(member)} />
          </>
        )}
        <FactRow label={t('moderation.facts.joined')} value={formatters.formatDate(createdAt)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  titles: { flex: 1, gap: 6 },
});
