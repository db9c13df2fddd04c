import { CONTACT_MASK } from '@hidamari/functions/domain/contactMasking.js';
import { createExcerpt } from '@hidamari/functions/domain/text.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Avatar, CountBadge, Icon, Touchable } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme/index.js';
import { useOpenChat } from '../hooks/useOpenChat.js';
import { useQueueEntries } from '../SendQueueContext.js';

const PREVIEW_LENGTH = 80;

function formatPreview(t, { lastMessage, ownerId }) {
  if (!lastMessage) return t('chat.noMessages');
  const text = createExcerpt(
    lastMessage.body.replaceAll(CONTACT_MASK, t('chat.maskedInline')),
    PREVIEW_LENGTH,
  );
  return lastMessage.senderId === ownerId ? t('chat.ownPreview', { text }) : text;
}

export const ChatRow = memo(function ChatRow({ summary, partner }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimeOrDay, joinDetails } = useFormatters();
  const openChat = useOpenChat();
  const { matchId, unreadCount, isMuted } = summary;
  const hasFailedMessage = useQueueEntries((entries) =>
    entries.some((entry) => entry.matchId === matchId && entry.status === 'failed'),
  );
  const nickname = partner?.nickname ?? summary.partnerNickname;
  const preview = hasFailedMessage ? t('chat.unsentPreview') : formatPreview(t, summary);
  const previewColor = unreadCount > 0 ? 'text' : 'textMuted';
  const time = formatTimeOrDay(summary.updatedAt);
  const label = joinDetails([
    nickname,
    unreadCount > 0 && t('chat.unreadCount', { count: unreadCount }),
    preview,
    time,
    isMuted && t('chat.muted'),
  ]);

  return (
    <Touchable label={label} onPress={() => openChat(summary)} style={styles.row}>
      <Avatar photo={partner?.photo} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.nickname}>
            {nickname}
          </AppText>
          {isMuted && <Icon name="notifications-off" size={14} color="textMuted" />}
          <AppText variant="caption" color="textMuted" style={styles.time}>
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          {hasFailedMessage && <Icon name="alert-circle" size={16} color="danger" />}
          <AppText
            color={hasFailedMessage ? 'danger' : previewColor}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
});

export function renderChatRow({ item }) {
  return <ChatRow summary={item.summary} partner={item.partner} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nickname: { flexShrink: 1 },
  time: { marginLeft: 'auto' },
  preview: { flex: 1, fontSize: 14 },
}));
