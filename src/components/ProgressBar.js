import { View } from 'react-native';
import { createThemedStyles, radii } from '../theme/index.js';

export function ProgressBar({ label, percent }) {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
}));
