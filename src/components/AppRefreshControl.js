import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/index.js';

/** A themed RefreshControl. On Android, ScrollView passes itself and its style in the props. */
export function AppRefreshControl(controlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
