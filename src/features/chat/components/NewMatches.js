import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText, Avatar, Touchable } from '../../../components/index.js';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';
import { useOpenChat } from '../hooks/useOpenChat.js';

const NewMatch = memo(function NewMatch({ summary, partner }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openChat = useOpenChat();
  const nickname = partner?.nickname ?? summary.partnerNickname;
  return (
    <Touchable
      label={t('chat.newMatchLabel', { nickname })}
      onPress={() => openChat(summary)}
      style={styles.match}
    >
      <View style={styles.ring}>
        <Avatar photo={partner?.photo} size={68} />
      </View>
      <AppText variant="captionStrong" numberOfLines={1}>
        {nickname}
      </AppText>
    </Touchable>
  );
});

const renderNewMatch = ({ item }) => <NewMatch summary={item.summary} partner={item.partner} />;

/** The row of matches that have no messages yet. */
export function NewMatches({ list: { items, query } }) {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      data={items}
      renderItem={renderNewMatch}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
  match: { width: 76, alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.round, borderColor: colors.accent },
}));
