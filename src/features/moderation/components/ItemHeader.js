import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Chip, Touchable } from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { formatElapsedTime } from '../formatElapsedTime.js';

/** Whose item it is, which opens their page, and its position, which opens the whole queue. */
export function ItemHeader({ queueName, queue, onOpenList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { item, items, index, query } = queue;
  const nickname = item.proposer?.nickname ?? item.title;
  const total = `${items.length}${query.hasNextPage ? '+' : ''}`;
  const position = t('moderation.queue.position', { position: index + 1, total });
  const Member = item.memberId ? Touchable : View;
  const memberProps = item.memberId && {
    label: t('moderation.queue.openMember', { nickname }),
    onPress: () => navigation.push('ModeratedMember', { memberId: item.memberId }),
  };
  return (
    <View style={styles.header}>
      <Member style={styles.member} {...memberProps}>
        <Avatar photo={item.photo} size={sizes.touchTarget} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{nickname}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`moderation.queues.${queueName}.received`, {
              elapsed: formatElapsedTime(t, item.receivedAt),
            })}
          </AppText>
        </View>
      </Member>
      <Chip
        isTinted
        icon="list"
        label={position}
        aria-label={t('moderation.queue.openList', { position })}
        onPress={onOpenList}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  member: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
