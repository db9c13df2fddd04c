import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, PagedList, StateView } from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { CommunityRow } from './CommunityRow.js';
import { OwnProposalsRow } from './OwnProposalsRow.js';
import { PinButton } from './PinButton.js';

export function JoinedPane({ catalog, memberships, onBrowse }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { joinedIds, pinnedIds } = memberships;
  const items = [...new Set([...pinnedIds, ...[...joinedIds].reverse()])]
    .map((communityId) => catalog.communitiesById[communityId])
    .filter(Boolean);

  const renderRow = ({ item: community }) => (
    <View style={styles.row}>
      <CommunityRow
        community={{ ...community, memberCount: memberships.getMemberCount(community) }}
        trailing={<View style={styles.pinSpace} />}
      />
      <PinButton community={community} memberships={memberships} style={styles.pinButton} />
    </View>
  );
  const pinHint = (
    <Notice
      icon="bookmark"
      title={t('communities.pinnedHeading', { count: pinnedIds.length })}
      message={t('communities.pinHint')}
      style={styles.hint}
    />
  );

  return (
    <PagedList
      ref={listRef}
      list={{ query: catalog.query, items, refresh: catalog.query.refetch }}
      renderItem={renderRow}
      ListHeaderComponent={items.length > 0 ? pinHint : null}
      ListFooterComponent={items.length > 0 ? <OwnProposalsRow style={styles.footer} /> : null}
      emptyState={
        <StateView
          art="sunflower"
          title={t('communities.noneJoinedTitle')}
          message={t('communities.noneJoinedMessage')}
          action={{ label: t('communities.browseAction'), onPress: onBrowse }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.md },
  row: { justifyContent: 'center' },
  pinSpace: { width: sizes.touchTarget },
  pinButton: { position: 'absolute', right: 14 },
  footer: { marginTop: spacing.xxl },
});
