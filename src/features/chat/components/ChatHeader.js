import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Avatar,
  BackButton,
  Icon,
  Touchable,
  VerifiedMark,
} from '../../../components/index.js';
import { createThemedStyles, MAX_CHROME_FONT_SCALE, sizes, spacing } from '../../../theme/index.js';

function PartnerTitle({ summary, partner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const nickname = partner?.nickname ?? summary.partnerNickname;
  const Container = partner ? Touchable : View;
  const linkProps = partner && {
    label: t('chat.viewProfileOf', { nickname }),
    onPress: () => navigation.navigate('ProfileDetail', { memberId: partner.id }),
  };
  return (
    <Container style={styles.partner} {...linkProps}>
      <Avatar photo={partner?.photo} size={40} style={styles.avatar} />
      <AppText
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.nickname}
      >
        {nickname}
      </AppText>
      {partner?.isVerified && <VerifiedMark />}
      {summary.isMuted && <Icon name="notifications-off" size={16} color="textMuted" />}
    </Container>
  );
}

export function ChatHeader({ summary, partner, trailing }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <BackButton variant="plain" />
      {summary && <PartnerTitle summary={summary} partner={partner} />}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    backgroundColor: colors.surface,
  },
  partner: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  avatar: { marginRight: spacing.xs },
  nickname: { flexShrink: 1 },
}));
