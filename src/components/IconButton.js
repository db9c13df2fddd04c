import { createThemedStyles, radii, shadows, sizes } from '../theme/index.js';
import { CountBadge } from './CountBadge.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const ICON_COLOR_BY_VARIANT = {
  surface: 'text',
  plain: 'text',
  tint: 'accent',
  accent: 'onAccent',
  overlay: 'onMedia',
};

export function IconButton({ icon, variant = 'surface', badgeCount, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={22} color={ICON_COLOR_BY_VARIANT[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  surface: { borderRadius: radii.input, backgroundColor: colors.surface, ...shadows.row },
  tint: { backgroundColor: colors.tint },
  accent: { backgroundColor: colors.accent },
  overlay: { backgroundColor: colors.scrim },
  badge: { position: 'absolute', top: -5, right: -5 },
}));
