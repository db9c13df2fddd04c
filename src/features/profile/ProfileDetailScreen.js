import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Notice,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScreenHeader,
  SkeletonBlock,
  StateView,
} from '../../components/index.js';
import { useMember } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { sizes, spacing } from '../../theme/index.js';
import { LikeButton } from '../likes/components/LikeButton.js';
import { FloatingHeader } from './components/FloatingHeader.js';
import { PhotoCarousel } from './components/PhotoCarousel.js';
import { ProfileMenu } from './components/ProfileMenu.js';
import { ProfileSections } from './components/ProfileSections.js';
import { ProfileSkeleton } from './components/ProfileSkeleton.js';
import { ProfileSummary } from './components/ProfileSummary.js';
import { useMemberProfile } from './hooks/useMemberProfile.js';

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

function hasProfileAction(member, viewer) {
  const canLike = member.gender !== viewer.gender && member.likeState !== 'closed';
  return member.isSelf || canLike;
}

/** `card` is null until either a cached card or the profile is available. */
function ProfilePage({ card, profile, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useMember();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { formatNameAndAge } = useFormatters();
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const photoHeight = Math.min(windowSize.width, windowSize.height * MAX_PHOTO_HEIGHT_RATIO);
  const solidHeaderOffset = photoHeight - insets.top - sizes.touchTarget - spacing.lg;

  const menu = card && !card.isSelf && (
    <ProfileMenu member={card} onBlocked={() => navigation.goBack()} />
  );

  return (
    <Screen
      isFullBleed
      isScrollable={false}
      header={
        <FloatingHeader
          isSolid={isHeaderSolid}
          title={card && formatNameAndAge(card)}
          trailing={menu}
        />
      }
      footer={card && hasProfileAction(card, viewer) && <ProfileAction member={card} />}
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

export function ProfileDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const { card, profile, isUnavailable, query } = useMemberProfile(memberId);
  useRefetchOnFocus(queryKeys.memberProfile(memberId));

  if (isUnavailable) {
    return (
      <Screen header={<ScreenHeader />}>
        <StateView
          art="leaf-fluttering-in-wind"
          title={t('errors.memberUnavailable')}
          message={t('profile.detail.goneMessage')}
          action={{ label: t('profile.detail.goneAction'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  if (!card && (query.isError || query.isPaused)) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <ProfilePage card={card} profile={profile} query={query} />;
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
