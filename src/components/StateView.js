import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Art } from './Art.js';
import { Button } from './Button.js';

/** The layout of empty, locked, denied, gone and success states. `action` holds Button props. */
export function StateView({ art, title, message, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.circle}>
        <Art name={art} size={80} />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textMuted" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  circle: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 176, marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
}));
