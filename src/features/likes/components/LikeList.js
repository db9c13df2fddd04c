import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList, StateView } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { LikeTile, LikeTilesSkeleton, TILE_MARGIN } from './LikeTile.js';

const EMPTY_STATE_BY_DIRECTION = {
  received: { art: 'sparkling-heart', routeName: 'Communities' },
  sent: { art: 'dove', routeName: 'Search' },
};

export function LikeList({ direction, list, onSkip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { art, routeName } = EMPTY_STATE_BY_DIRECTION[direction];

  return (
    <PagedList
      ref={listRef}
      list={list}
      numColumns={2}
      ItemSeparatorComponent={null}
      renderItem={({ item }) => <LikeTile member={item} onSkip={onSkip} />}
      skeleton={<LikeTilesSkeleton />}
      emptyState={
        <StateView
          art={art}
          title={t(`likes.empty.${direction}.title`)}
          message={t(`likes.empty.${direction}.message`)}
          action={{
            label: t(`likes.empty.${direction}.action`),
            onPress: () => navigation.navigate(routeName),
          }}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - TILE_MARGIN, paddingTop: 0 },
});
