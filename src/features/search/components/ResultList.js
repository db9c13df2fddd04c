import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PagedList, StateView } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { AdCard } from './AdCard.js';
import { MemberCard } from './MemberCard.js';
import { ResultsSkeleton } from './ResultsSkeleton.js';

const getRowType = (row) => row.type;

function renderRow({ item: row }) {
  return row.type === 'ad' ? <AdCard ad={row.ad} /> : <MemberCard member={row.member} />;
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

export function ResultList({ list, hasFilters, onEditFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const emptyState = hasFilters ? (
    <StateView
      art="magnifying-glass-tilted-left"
      title={t('search.empty.title')}
      message={t('search.empty.message')}
      action={{ label: t('search.empty.action'), onPress: onEditFilters }}
    />
  ) : (
    <StateView
      art="seedling"
      title={t('search.noMembers.title')}
      message={t('search.noMembers.message')}
      action={{
        label: t('search.noMembers.action'),
        onPress: () => navigation.navigate('Communities'),
      }}
    />
  );

  return (
    <PagedList
      ref={listRef}
      list={list}
      renderItem={renderRow}
      getItemType={getRowType}
      ItemSeparatorComponent={CardSeparator}
      skeleton={<ResultsSkeleton />}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.lg },
});
