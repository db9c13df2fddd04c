import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  IconButton,
  Logo,
  RetryNotice,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
} from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useOwnDocument } from '../../hooks/useOwnDocument.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { spacing } from '../../theme/index.js';
import { useOwnPhotos } from '../photos/hooks/useOwnPhotos.js';
import { AccountRows } from './components/AccountRows.js';
import { CompletenessMeter } from './components/CompletenessMeter.js';
import { OwnProfileCard } from './components/OwnProfileCard.js';

function MeterFallback({ query }) {
  if (!useIsOnline()) return null;
  if (query.error) return <RetryNotice error={query.error} onRetry={query.refetch} />;
  return (
    <Skeleton>
      <SkeletonBlock width="50%" />
      <SkeletonBlock height={6} />
      <SkeletonBlock width="40%" />
    </Skeleton>
  );
}

export function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const profileQuery = useOwnDocument('profiles');
  const { photos, mainPhoto, query: photosQuery } = useOwnPhotos();
  const unloadedQuery = [photosQuery, profileQuery].find((query) => !query.data);
  useScrollToTop(scrollRef);
  useRefetchOnFocus(queryKeys.ownPhotos);

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('profile.me.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      savedAt={profileQuery.dataUpdatedAt}
      header={
        <ScreenHeader title={t('common.tabs.Me')} leading={<Logo />} trailing={settingsButton} />
      }
    >
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <OwnProfileCard photo={mainPhoto}>
          {unloadedQuery ? (
            <MeterFallback query={unloadedQuery} />
          ) : (
            <CompletenessMeter profile={profileQuery.data} photos={photos} />
          )}
        </OwnProfileCard>
        <AccountRows photos={photos} freeTimeSlots={profileQuery.data?.freeTimeSlots} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
