import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../theme/index.js';

/** A decorative Ionicons glyph; the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
