import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, IconButton, Touchable } from '../../../components/index.js';
import { createThemedStyles, durationsMs, radii, shadows, spacing } from '../../../theme/index.js';

const ENTERING_ANIMATION = FadeInUp.duration(durationsMs.normal);
const EXITING_ANIMATION = FadeOutUp.duration(durationsMs.fast);

export function PushBanner({ icon, title, body, onPress, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <Touchable label={title} accessibilityHint={body} onPress={onPress} style={styles.content}>
        <View style={styles.iconCircle}>
          <Icon name={icon} color="onAccent" />
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        label={t('notifications.dismiss')}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
}));
