import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { spacing } from '../../../theme/index.js';
import { useCommunityLabels } from '../hooks/useCommunityLabels.js';

/** The name, count, description and actions of a community. */
export function CommunityOverview({ community, memberships }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatName, formatDescription, formatSummary } = useCommunityLabels();
  const name = formatName(community);
  const isJoined = memberships.joinedIds.includes(community.id);

  const openSearch = () =>
    navigation.popTo('Tabs', { screen: 'Search', params: { communityId: community.id } });

  return (
    <View style={styles.overview}>
      <View style={styles.titles}>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        <AppText color="textMuted">
          {formatSummary({ ...community, memberCount: memberships.getMemberCount(community) })}
        </AppText>
      </View>
      <AppText>{formatDescription(community)}</AppText>
      <View style={styles.actions}>
        <Button
          variant={isJoined ? 'secondary' : 'primary'}
          icon={isJoined ? 'checkmark' : 'add'}
          label={t(isJoined ? 'communities.joined' : 'communities.join')}
          accessibilityHint={isJoined ? t('communities.leaveNamed', { name }) : undefined}
          isDisabled={!isOnline}
          onPress={() => memberships.setIsJoined(community, !isJoined)}
          style={styles.action}
        />
        <Button
          variant={isJoined ? 'primary' : 'secondary'}
          icon="search"
          label={t('communities.findMatches')}
          onPress={openSearch}
          style={styles.action}
        />
      </View>
      {!isOnline && (
        <AppText variant="caption" color="textMuted">
          {t('communities.offlineHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  titles: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
