import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import manImage from '../../../../assets/welcome-man.webp';
import womanImage from '../../../../assets/welcome-woman.webp';
import { Icon } from '../../../components/index.js';
import { createThemedStyles, radii, shadows } from '../../../theme/index.js';

const CARD_ASPECT_RATIO = 450 / 580;
const MIN_CARD_WIDTH = 72;
const MAX_CARD_WIDTH = 190;
// The height of the name, the pitch and the buttons around the art.
const RESERVED_HEIGHT = 400;

/** Two tilted portraits joined by a heart, sized so that the pitch fits on a small phone. */
export function WelcomeArt() {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const cardWidth = Math.max(
    MIN_CARD_WIDTH,
    Math.min(width * 0.43, freeHeight * 0.48, MAX_CARD_WIDTH),
  );
  const cardSize = {
    width: cardWidth,
    height: cardWidth / CARD_ASPECT_RATIO,
    marginHorizontal: -cardWidth * 0.06,
  };
  return (
    <View aria-hidden style={styles.art}>
      <View style={[styles.card, styles.leftCard, cardSize]}>
        <Image source={manImage} alt="" style={styles.portrait} />
      </View>
      <View style={[styles.card, styles.rightCard, cardSize]}>
        <Image source={womanImage} alt="" style={styles.portrait} />
      </View>
      <View style={[styles.heart, { width: cardWidth * 0.38, height: cardWidth * 0.38 }]}>
        <Icon name="heart" size={cardWidth * 0.19} color="accent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  art: { flexDirection: 'row', justifyContent: 'center', paddingTop: 12, paddingBottom: 20 },
  card: {
    padding: 4,
    borderRadius: radii.card,
    backgroundColor: colors.onMedia,
    ...shadows.floating,
  },
  leftCard: { transform: [{ rotate: '-7deg' }] },
  rightCard: { marginTop: 16, transform: [{ rotate: '6deg' }] },
  portrait: { flex: 1, borderRadius: radii.card - 4 },
  heart: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
