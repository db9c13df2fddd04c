import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { spacing } from '../../../theme/index.js';
import { FailedMessageActions } from './FailedMessageActions.js';
import { MessageBubble } from './MessageBubble.js';

function Caption({ color = 'textMuted', isOwn, children }) {
  return (
    <AppText variant="caption" color={color} style={[styles.caption, isOwn && styles.ownCaption]}>
      {children}
    </AppText>
  );
}

function MessageStatus({ id, status, errorCode, sentAt, isOwn }) {
  const { t } = useTranslation();
  const { formatTime, joinDetails } = useFormatters();
  if (status === 'failed') return <FailedMessageActions messageId={id} errorCode={errorCode} />;
  if (status === 'sending') return <Caption isOwn>{t('chat.sending')}</Caption>;
  if (status === 'rejected') {
    return (
      <Caption isOwn color="danger">
        {t('chat.rejected', { reason: t([`errors.${errorCode}`, 'errors.unknown']) })}
      </Caption>
    );
  }
  return (
    <Caption isOwn={isOwn}>
      {joinDetails([status === 'read' && t('chat.read'), formatTime(sentAt)])}
    </Caption>
  );
}

/** Takes the fields of one row from `buildMessageRows`. */
export const MessageRow = memo(function MessageRow(row) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { body, sentAt, status, isOwn, isMasked, isFirstOfDay, isLastOfGroup } = row;
  return (
    <View style={[styles.row, isOwn && styles.ownRow, isLastOfGroup && styles.lastOfGroup]}>
      {isFirstOfDay && (
        <AppText variant="captionStrong" color="textMuted" role="heading" style={styles.day}>
          {formatDay(sentAt)}
        </AppText>
      )}
      <MessageBubble
        body={body}
        isOwn={isOwn}
        isMasked={isMasked}
        isSending={status === 'sending'}
        hasTail={isLastOfGroup}
      />
      {isLastOfGroup && <MessageStatus {...row} />}
      {isMasked && <Caption isOwn={isOwn}>{t('chat.maskedNote')}</Caption>}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  lastOfGroup: { paddingBottom: spacing.md },
  day: { alignSelf: 'center', marginTop: spacing.xs, marginBottom: spacing.md },
  caption: { marginTop: spacing.xs, fontSize: 12, lineHeight: 16 },
  ownCaption: { textAlign: 'right' },
});
