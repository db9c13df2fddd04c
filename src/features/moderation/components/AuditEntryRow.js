import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow } from '../../../components/index.js';
import { COLORS_BY_TONE } from '../../../components/tones.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { radii, useTheme } from '../../../theme/index.js';
import { ACTION_APPEARANCES } from '../moderatorActions.js';

/** One audit log entry: what was done, to whom (unless `isTargetHidden`), why, by whom and when. */
export function AuditEntryRow({ entry, isTargetHidden = false, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayAndTime, formatReviewReason, joinDetails } = useFormatters();
  const { action, moderatorNickname, targetNickname, reason, details, createdAt } = entry;
  const { icon, tone } = ACTION_APPEARANCES[action];
  const toneColors = COLORS_BY_TONE[tone];
  const lines = [
    !isTargetHidden &&
      t('moderation.audit.target', {
        nickname: targetNickname ?? t('moderation.audit.deletedMember'),
      }),
    joinDetails((details.fields ?? []).map((fieldName) => t(`moderation.fields.${fieldName}`))),
    reason && t('moderation.audit.reason', { reason: formatReviewReason(reason) }),
    joinDetails([formatDayAndTime(createdAt), moderatorNickname ?? t('moderation.audit.operator')]),
  ];
  return (
    <ListRow
      title={t(`moderation.audit.actions.${action}`)}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={
        <View style={[styles.mark, { backgroundColor: colors[toneColors.background] }]}>
          <Icon name={icon} color={toneColors.icon} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  mark: { alignSelf: 'flex-start', padding: 10, borderRadius: radii.round },
});
