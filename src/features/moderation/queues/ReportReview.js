import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Notice, Tag } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { MemberTags, TagRow } from '../components/MemberTags.js';
import { ProfileEvidence } from '../components/ProfileEvidence.js';
import { ReportSection } from '../components/ReportSection.js';

/** All open reports against one member, with their profile and the reports decided earlier. */
export function ReportReview({ item, header }) {
  const { t } = useTranslation();
  const { nickname, member, profile, photos, reports, history } = item;
  const cardProps = { nickname, currentIntro: profile?.intro };
  return (
    <>
      <Card style={styles.card}>
        {header}
        <TagRow>
          {item.hasChildSafetyReport && (
            <Tag tone="danger" icon="warning" label={t('moderation.reports.childSafety')} />
          )}
          {item.isHiddenFromSearch && (
            <Tag tone="warning" icon="eye-off" label={t('moderation.reports.hidden')} />
          )}
          {member && <MemberTags member={member} />}
          {history.length > 0 && (
            <Tag icon="time" label={t('moderation.reports.history', { count: history.length })} />
          )}
        </TagRow>
        {!member && <Notice icon="person-remove" message={t('moderation.reports.deleted')} />}
      </Card>
      <ReportSection
        title={t('moderation.reports.open', { count: reports.length })}
        reports={reports}
        {...cardProps}
      />
      {member && <ProfileEvidence member={member} profile={profile} photos={photos} />}
      <ReportSection
        title={t('moderation.reports.history', { count: history.length })}
        reports={history}
        {...cardProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
