import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  IconButton,
  Notice,
  OfflineBanner,
  QueryFallback,
  Screen,
  SkeletonBlock,
} from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { sizes, spacing } from '../../../theme/index.js';
import { hasLikeButton, LikeButton } from '../../likes/components/LikeButton.js';
import { FloatingHeader } from './FloatingHeader.js';
import { PhotoCarousel } from './PhotoCarousel.js';
import { ProfileSections } from './ProfileSections.js';
import { ProfileSkeleton } from './ProfileSkeleton.js';
import { ProfileSummary } from './ProfileSummary.js';

const MAX_PHOTO_HEIGHT_RATIO = 0.5;

function ProfileAction({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!member.isSelf) return <LikeButton member={member} variant="footer" />;
  return (
    <Button
      icon="create-outline"
      label={t('profile.edit.title')}
      onPress={() => navigation.navigate('ProfileEdit', undefined, { pop: true })}
    />
  );
}

/** `card` is null until either a cached card or the profile is available. */
export function ProfilePage({ card, profile, query, onOpenMenu }) {
  const { t } = useTranslation();
  const viewer = useMember();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { formatNameAndAge } = useFormatters();
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const photoHeight = Math.min(windowSize.width, windowSize.height * MAX_PHOTO_HEIGHT_RATIO);
  const solidHeaderOffset = photoHeight - insets.top - sizes.touchTarget - spacing.lg;

  const menuButton = card && !card.isSelf && (
    <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={onOpenMenu} />
  );

  return (
    <Screen
      isFullBleed
      isScrollable={false}
      header={
        <FloatingHeader
          isSolid={isHeaderSolid}
          title={card && formatNameAndAge(card)}
          trailing={menuButton}
        />
      }
      footer={
        card && (card.isSelf || hasLikeButton(card, viewer)) && <ProfileAction member={card} />
      }
    >
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsHeaderSolid(event.nativeEvent.contentOffset.y > solidHeaderOffset)
        }
      >
        {card ? (
          <PhotoCarousel
            photos={profile?.photos ?? [card.photo].filter(Boolean)}
            height={photoHeight}
          />
        ) : (
          <SkeletonBlock height={photoHeight} radius={0} />
        )}
        <View style={styles.content}>
          <OfflineBanner savedAt={query.dataUpdatedAt} style={styles.offlineBanner} />
          {card?.isSelf && (
            <Notice
              icon="eye"
              title={t('profile.detail.previewTitle')}
              message={t('profile.detail.previewMessage')}
            />
          )}
          {card && <ProfileSummary member={card} />}
          {profile ? (
            <ProfileSections profile={profile} />
          ) : (
            <QueryFallback query={query} skeleton={<ProfileSkeleton hasSummary={!card} />} />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  offlineBanner: { marginHorizontal: 0, marginBottom: 0 },
});
