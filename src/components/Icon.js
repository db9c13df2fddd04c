import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/icons/glyphs.json';
import fontAsset from '../../assets/icons/ionicons-subset.ttf';
import { useTheme } from '../theme/index.js';

// The whole font is 390 kB, so `npm run icons` keeps only the icons that src/ names.
const Ionicons = createIconSet(glyphs, 'ionicons-subset', fontAsset);

/** A decorative Ionicons glyph; the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
