import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durationsMs, radii, shadows, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

const ICON_BY_TONE = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};
const ENTERING_ANIMATION = FadeInDown.duration(durationsMs.normal);

// Clears the tab bar and a footer button.
const BOTTOM_MARGIN = 80;

export function Toast({ message, tone }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentColor = tone === 'error' ? 'onDanger' : 'surface';
  return (
    <KeyboardStickyView style={[styles.anchor, { bottom: insets.bottom + BOTTOM_MARGIN }]}>
      <Animated.View
        entering={ENTERING_ANIMATION}
        role="alert"
        style={[styles.toast, tone === 'error' && styles.error]}
      >
        <Icon name={ICON_BY_TONE[tone]} color={contentColor} />
        <AppText variant="bodyStrong" color={contentColor} style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
