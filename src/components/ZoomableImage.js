import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../theme/index.js';
import { RemoteImage } from './RemoteImage.js';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: durationsMs.normal };

/** A full-window RemoteImage with pinch, pan and double-tap zoom. */
export function ZoomableImage({ onZoomChange, ...imageProps }) {
  const { width, height } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function handleZoomChange(isNowZoomed) {
    setIsZoomed(isNowZoomed);
    onZoomChange(isNowZoomed);
  }

  const clampOffset = (offset, windowLength, atScale) => {
    'worklet';
    const maxOffset = (windowLength * (atScale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  };

  const animateTo = (targetScale, targetX, targetY) => {
    'worklet';
    scale.set(withTiming(targetScale, TIMING));
    offsetX.set(withTiming(clampOffset(targetX, width, targetScale), TIMING));
    offsetY.set(withTiming(clampOffset(targetY, height, targetScale), TIMING));
    scheduleOnRN(handleZoomChange, targetScale > 1);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateTo(scale.get(), offsetX.get(), offsetY.get()));

  // Disabled at scale 1, so that a horizontal drag reaches the pager.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const shiftFactor = targetScale - 1;
      animateTo(targetScale, (width / 2 - x) * shiftFactor, (height / 2 - y) * shiftFactor);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <RemoteImage
            contentFit="contain"
            placeholderContentFit="contain"
            allowDownscaling={false}
            style={styles.fill}
            {...imageProps}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', height: '100%', overflow: 'hidden' },
  fill: { flex: 1 },
});
