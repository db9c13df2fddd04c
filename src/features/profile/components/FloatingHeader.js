import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from '../../../components/index.js';
import { durationsMs, useTheme } from '../../../theme/index.js';

const OPACITY_TRANSITION = { transitionProperty: 'opacity', transitionDuration: durationsMs.fast };

/** A ScreenHeader over a full-bleed photo. With `isSolid` it has a background and its title. */
export function FloatingHeader({ isSolid, title, trailing }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {/* Keeps the status bar legible over any photo. */}
      <LinearGradient
        colors={[`${colors.background}99`, `${colors.background}00`]}
        style={[styles.layer, { height: insets.top }]}
      />
      <Animated.View
        style={[
          styles.layer,
          { backgroundColor: colors.background, opacity: isSolid ? 1 : 0 },
          !isMotionReduced && OPACITY_TRANSITION,
        ]}
      />
      <ScreenHeader title={isSolid ? title : undefined} trailing={trailing} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
