import { createPairId } from '@hidamari/functions/domain/pairId.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Touchable } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { createThemedStyles, radii, shadows } from '../../../theme/index.js';
import { navigateToChat } from '../../chat/navigateToChat.js';
import { useSendLike } from '../LikeContext.js';

const ICON_BY_LIKE_STATE = {
  none: 'heart',
  received: 'heart',
  sent: 'checkmark',
  matched: 'chatbubble-ellipses',
};

export function hasLikeButton(member, viewer) {
  return member.gender !== viewer.gender && member.likeState !== 'closed';
}

/** Likes `member`, or opens the chat once matched. `variant` is footer, compact or round. */
export function LikeButton({ member, variant, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const viewer = useMember();
  const isOnline = useIsOnline();
  const sendLike = useSendLike();
  const { likeState = 'none', nickname } = member;
  if (!hasLikeButton(member, viewer)) return null;

  const isSent = likeState === 'sent';
  const icon = ICON_BY_LIKE_STATE[likeState];
  const namedLabel = t(`likes.namedActions.${likeState}`, { nickname });
  const controlProps =
    likeState === 'matched'
      ? { onPress: () => navigateToChat(navigation, createPairId(viewer.id, member.id)) }
      : {
          onPress: () => sendLike(member),
          isDisabled: !isOnline && !isSent,
          disabled: !isOnline || isSent,
        };

  if (variant === 'round') {
    return (
      <Touchable
        label={namedLabel}
        style={[styles.round, isSent && styles.roundSent, style]}
        {...controlProps}
      >
        <Icon name={icon} size={28} color={isSent ? 'onAccent' : 'accent'} />
      </Touchable>
    );
  }
  if (variant === 'compact') {
    return (
      <Touchable label={namedLabel} style={[styles.compact, style]} {...controlProps}>
        <Icon name={icon} size={22} color="onAccent" />
      </Touchable>
    );
  }
  return (
    <Button
      label={t(`likes.actions.${likeState}`)}
      icon={icon}
      variant={isSent ? 'secondary' : 'primary'}
      style={style}
      {...controlProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  round: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  roundSent: { backgroundColor: colors.accent },
  compact: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
