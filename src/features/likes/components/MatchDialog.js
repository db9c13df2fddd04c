import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { AppText, Avatar, Button, Dialog, Icon, Tag } from '../../../components/index.js';
import { playLightHaptic } from '../../../services/haptics.js';
import {
  createThemedStyles,
  durationsMs,
  radii,
  shadows,
  spacing,
  useTheme,
} from '../../../theme/index.js';
import { navigateToChat } from '../../chat/navigateToChat.js';
import { useCommunityCatalog } from '../../communities/hooks/useCommunityCatalog.js';
import { useOwnPhotos } from '../../photos/hooks/useOwnPhotos.js';
import { useFreeTimeLabel } from '../../profile/hooks/useFreeTimeLabel.js';

const AVATAR_SIZE = 112;
const HEART_ANIMATION = ZoomIn.duration(durationsMs.normal).delay(durationsMs.fast);

function SharedDetails({ sharedCommunityIds, sharedFreeTimeSlots }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { communitiesById } = useCommunityCatalog();
  const getFreeTimeLabel = useFreeTimeLabel();
  const communityName = communitiesById[sharedCommunityIds[0]]?.name[i18n.language];
  if (!communityName && sharedFreeTimeSlots.length === 0) return null;
  return (
    <View style={styles.sharedDetails}>
      {communityName && (
        <Tag icon="sparkles" label={t('likes.match.sharedCommunity', { communityName })} />
      )}
      {sharedFreeTimeSlots.length > 0 && (
        <Tag
          icon="calendar"
          label={t('likes.match.sharedFreeTime', { times: getFreeTimeLabel(sharedFreeTimeSlots) })}
        />
      )}
    </View>
  );
}

export function MatchDialog({ match, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { mainPhoto } = useOwnPhotos();
  useEffect(playLightHaptic, []);

  function openChat() {
    onClose();
    navigateToChat(navigation, match.matchId);
  }

  return (
    <Dialog onClose={onClose}>
      <LinearGradient colors={[colors.heroStart, colors.surface]} style={styles.glow} />
      <View style={styles.portraits}>
        <Avatar photo={mainPhoto} size={AVATAR_SIZE} style={styles.avatar} />
        <Avatar photo={match.partner.photo} size={AVATAR_SIZE} style={styles.avatar} />
        <Animated.View entering={HEART_ANIMATION} style={styles.heart}>
          <Icon name="heart" size={24} color="onAccent" />
        </Animated.View>
      </View>
      <AppText variant="title" role="heading" isCentered>
        {t('likes.match.title')}
      </AppText>
      <AppText color="textMuted" isCentered>
        {t('likes.match.message', { nickname: match.partner.nickname })}
      </AppText>
      <SharedDetails {...match} />
      <View style={styles.buttons}>
        <Button label={t('likes.match.sayHello')} onPress={openChat} />
        <Button variant="text" label={t('common.later')} onPress={onClose} />
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 220 },
  portraits: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  avatar: { marginHorizontal: -6, borderWidth: 4, borderColor: colors.surface },
  heart: {
    position: 'absolute',
    bottom: 0,
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    ...shadows.floating,
  },
  sharedDetails: { alignItems: 'center', gap: spacing.sm },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
}));
