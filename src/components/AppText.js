import { Text } from 'react-native';
import {
  MAX_CHROME_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  typography,
  useTheme,
} from '../theme/index.js';

const MAX_FONT_SCALES_BY_VARIANT = {
  title: MAX_CHROME_FONT_SCALE,
  heading: MAX_HEADING_FONT_SCALE,
};

/** `variant` is a key of `typography`; `color` is a colour token. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  'aria-live': liveRegion,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const alignment = isCentered && { textAlign: 'center' };
  return (
    <Text
      // Unlike View, Text does not translate aria-live.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, alignment, style]}
      {...textProps}
    />
  );
}
