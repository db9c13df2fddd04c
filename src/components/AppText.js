import { Text } from 'react-native';
import { typography, useTheme } from '../theme/index.js';

/** `variant` is a key of `typography`; `color` is a colour token. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const { colors } = useTheme();
  const alignment = isCentered && { textAlign: 'center' };
  return (
    <Text
      style={[typography[variant], { color: colors[color] }, alignment, style]}
      {...textProps}
    />
  );
}
