import { View } from 'react-native';
import { createThemedStyles } from '../theme/index.js';
import { Icon } from './Icon.js';
import { RemoteImage } from './RemoteImage.js';

/** A round thumbnail, or a silhouette when `photo` is null. */
export function Avatar({ photo, size = 52, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }, style]}>
      {photo ? (
        <RemoteImage image={photo} isThumbnail style={styles.image} />
      ) : (
        <Icon name="person" size={size * 0.48} color="accent" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  image: { width: '100%', height: '100%' },
}));
