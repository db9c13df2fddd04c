import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, PagedList, Screen, ScreenHeader, StateView } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { renderChatRow } from './components/ChatRow.js';
import { useChatList } from './hooks/useChatList.js';

export function ClosedChatsScreen() {
  const { t } = useTranslation();
  const list = useChatList('closed');
  const explanation = (
    <Notice icon="information-circle" message={t('chat.closedChatsNote')} style={styles.note} />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('chat.closedChats')} />}
      savedAt={list.query.dataUpdatedAt}
      isScrollable={false}
    >
      <PagedList
        list={list}
        renderItem={renderChatRow}
        ListHeaderComponent={list.items.length > 0 ? explanation : null}
        emptyState={
          <StateView
            art="leaf-fluttering-in-wind"
            title={t('chat.noClosedChatsTitle')}
            message={t('chat.noClosedChatsMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: spacing.md },
});
