import { CONTACT_MASK } from '@hidamari/functions/domain/contactMasking.js';
import { createExcerpt } from '@hidamari/functions/domain/text.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, CountBadge, Icon, Touchable } from '../../../components/index.js';
import { useRowStyles } from '../../../components/rowStyles.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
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
  const rowStyles = useRowStyles();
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
    <Touchable label={label} onPress={() => openChat(summary)} style={rowStyles.frame}>
      <Avatar photo={partner?.photo} />
      <View style={rowStyles.texts}>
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

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nickname: { flexShrink: 1 },
  time: { marginLeft: 'auto' },
  preview: { flex: 1, fontSize: 14 },
});
