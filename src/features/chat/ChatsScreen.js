import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BackButton,
  IconButton,
  Logo,
  Notice,
  PagedList,
  QueryFallback,
  Screen,
  ScreenHeader,
  StateView,
} from '../../components/index.js';
import { useMember } from '../../context/SessionContext.js';
import { spacing } from '../../theme/index.js';
import { useNotificationPermission } from '../notifications/hooks/useNotificationPermission.js';
import { renderChatRow } from './components/ChatRow.js';
import { NewMatches } from './components/NewMatches.js';
import { useChatList } from './hooks/useChatList.js';

function ListHeader({ newMatches, hasConversations }) {
  const { t } = useTranslation();
  const hasNewMatches = newMatches.items.length > 0;
  if (!hasNewMatches && !hasConversations) return null;
  return (
    <View style={styles.listHeader}>
      {hasNewMatches && (
        <>
          <AppText variant="rowTitle" role="heading">
            {t('chat.newMatches')}
          </AppText>
          <NewMatches list={newMatches} />
        </>
      )}
      <AppText variant="rowTitle" role="heading">
        {t('chat.conversations')}
      </AppText>
    </View>
  );
}

function EmptyState({ newMatches, isSuspended, onFindMembers }) {
  const { t } = useTranslation();
  if (!newMatches.query.data) return <QueryFallback query={newMatches.query} />;
  if (newMatches.items.length > 0) {
    const message = t(isSuspended ? 'chat.noMessages' : 'chat.noConversations');
    return <Notice tone="surface" icon="chatbubble-ellipses" message={message} />;
  }
  if (isSuspended) return <StateView art="love-letter" title={t('chat.noMessages')} />;
  return (
    <StateView
      art="love-letter"
      title={t('chat.emptyTitle')}
      message={t('chat.emptyMessage')}
      action={{ label: t('chat.findMembers'), onPress: onFindMembers }}
    />
  );
}

export function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const isSuspended = useMember().status === 'suspended';
  const newMatches = useChatList('newMatches');
  const conversations = useChatList('conversations');
  const hasConversations = conversations.items.length > 0;
  const listRef = useRef(null);
  useScrollToTop(listRef);
  // With a first match there is a reply to wait for, which makes the system prompt self-evident.
  useNotificationPermission({
    shouldRequest: !isSuspended && (hasConversations || newMatches.items.length > 0),
  });

  const header = (
    <ScreenHeader
      title={t('common.tabs.Chats')}
      leading={isSuspended ? <BackButton /> : <Logo />}
      trailing={
        <IconButton
          icon="archive-outline"
          label={t('chat.closedChats')}
          onPress={() => navigation.navigate('ClosedChats')}
        />
      }
    />
  );

  return (
    <Screen header={header} savedAt={conversations.query.dataUpdatedAt} isScrollable={false}>
      <PagedList
        ref={listRef}
        list={conversations}
        renderItem={renderChatRow}
        ListHeaderComponent={
          <ListHeader newMatches={newMatches} hasConversations={hasConversations} />
        }
        emptyState={
          <EmptyState
            newMatches={newMatches}
            isSuspended={isSuspended}
            onFindMembers={() => navigation.navigate('Search')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
});
