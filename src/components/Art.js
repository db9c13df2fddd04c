import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { ART_IMAGES } from '../theme/artImages.js';
import { GRADIENTS } from '../theme/index.js';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** A decorative illustration; `name` is a key of ART_IMAGES. */
export function Art({ name, size }) {
  return (
    <Image source={ART_IMAGES[name]} style={{ width: size, height: size }} alt="" aria-hidden />
  );
}

/** An illustration centred on a gradient. `style` gives the tile's size and radius. */
export function ArtTile({ name, size, gradientIndex, style, children }) {
  return (
    <LinearGradient
      colors={GRADIENTS[gradientIndex]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.tile, style]}
    >
      <Art name={name} size={size} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
