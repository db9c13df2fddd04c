import { Modal, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durationsMs, radii, spacing } from '../theme/index.js';

const ENTERING_ANIMATION = FadeInDown.duration(durationsMs.normal);

/** A centred modal card, shown while it is mounted. Android's back button calls `onClose`. */
export function Dialog({ onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <ScrollView contentContainerStyle={styles.scrollContent} bounces={false}>
          <Animated.View
            entering={ENTERING_ANIMATION}
            role="alertdialog"
            aria-modal
            onAccessibilityEscape={onClose}
            style={styles.card}
          >
            {children}
          </Animated.View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 28 },
  card: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.xxl,
    paddingBottom: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
