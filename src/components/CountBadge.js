import { View } from 'react-native';
import { createThemedStyles, MAX_CHROME_FONT_SCALE, radii } from '../theme/index.js';
import { AppText } from './AppText.js';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="micro" color="onAccent" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
