import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, radii, spacing } from '../theme/index.js';
import { useRowStyles } from './rowStyles.js';

const SKELETON_ROW_COUNT = 5;
const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Announces "Loading" and pulses the SkeletonBlocks inside it. */
export function Skeleton({ children, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      accessible
      style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION, style]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height = 14, radius = radii.round, style }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** The loading state of a list of ListRows. */
export function RowsSkeleton() {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={rowStyles.frame}>
          <SkeletonBlock width={52} height={52} />
          <View style={styles.lines}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="75%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: spacing.md },
  block: { backgroundColor: colors.skeleton },
  lines: { flex: 1, gap: 10 },
}));
