import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/index.js';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { sizes, spacing } from '../../../theme/index.js';
import { useSendQueue } from '../SendQueueContext.js';

export function FailedMessageActions({ messageId, errorCode }) {
  const { t } = useTranslation();
  const sendQueue = useSendQueue();
  const requestConfirmation = useConfirmation();

  async function deleteMessage() {
    const isConfirmed = await requestConfirmation({
      title: t('chat.deleteUnsentTitle'),
      message: t('chat.deleteUnsentMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) sendQueue.deleteMessage(messageId);
  }

  return (
    <View style={styles.actions}>
      <View role="alert" accessible style={styles.status}>
        <Icon name="alert-circle" size={15} color="danger" />
        <AppText variant="caption" color="danger" style={styles.statusText}>
          {t(errorCode === 'permissionDenied' ? 'chat.refused' : 'chat.failed')}
        </AppText>
      </View>
      <Touchable onPress={() => sendQueue.retryMessage(messageId)} style={styles.action}>
        <AppText variant="captionStrong" color="danger">
          {t('chat.retry')}
        </AppText>
      </Touchable>
      <Touchable onPress={deleteMessage} style={styles.action}>
        <AppText variant="captionStrong" color="textMuted">
          {t('chat.delete')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
