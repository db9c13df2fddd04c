import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Icon, Tag } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';
import { TagRow } from './MemberTags.js';

function EvidenceSection({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.evidence}>
      <AppText variant="label" color="textMuted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

function EvidenceMessage({ message: { isFromTarget, body, sentAt }, nickname }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndTime, joinDetails } = useFormatters();
  const senderName = isFromTarget ? nickname : t('moderation.reports.reporter');
  return (
    <View accessible style={[styles.message, !isFromTarget && styles.reporterMessage]}>
      <AppText variant="micro" color="textMuted">
        {joinDetails([senderName, formatDayAndTime(sentAt)])}
      </AppText>
      <AppText style={[styles.bubble, isFromTarget && styles.targetBubble]}>{body}</AppText>
    </View>
  );
}

/** One report against `nickname`. `currentIntro` hides a copy of it that has not changed. */
export function ReportCard({ report, nickname, currentIntro }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndTime } = useFormatters();
  const { reason, note, state, isReporterVerified, reportedIntro, messages, createdAt } = report;
  const isChildSafety = reason === 'minor';
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon
          name={isChildSafety ? 'warning' : 'flag'}
          color={isChildSafety ? 'danger' : 'accent'}
        />
        <View style={styles.titles}>
          <AppText variant="rowTitle" color={isChildSafety ? 'danger' : 'text'} role="heading">
            {t(`common.reportReasons.${reason}`)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDayAndTime(createdAt)}
          </AppText>
        </View>
      </View>
      <TagRow>
        {state !== 'open' && <Tag label={t(`moderation.reports.states.${state}`)} />}
        <Tag
          tone={isReporterVerified ? 'success' : 'neutral'}
          icon={isReporterVerified ? 'shield-checkmark' : 'shield-outline'}
          label={t(`moderation.reports.${isReporterVerified ? 'verified' : 'unverified'}Reporter`)}
        />
      </TagRow>
      {Boolean(note) && <AppText>{note}</AppText>}
      {Boolean(reportedIntro) && reportedIntro !== currentIntro && (
        <EvidenceSection title={t('moderation.reports.reportedIntro')}>
          <AppText>{reportedIntro}</AppText>
        </EvidenceSection>
      )}
      {messages.length > 0 && (
        <EvidenceSection title={t('moderation.reports.messages', { count: messages.length })}>
          {messages.map((message) => (
            <EvidenceMessage key={message.id} message={message} nickname={nickname} />
          ))}
        </EvidenceSection>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: 10 },
  titles: { flex: 1 },
  evidence: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  message: { maxWidth: '88%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: 3 },
  reporterMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
    backgroundColor: colors.fill,
  },
  targetBubble: { backgroundColor: colors.tint },
}));
