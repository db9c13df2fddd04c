import { Image } from 'expo-image';
import logoImage from '../../assets/logo.png';

export function Logo({ size = 40 }) {
  return <Image source={logoImage} style={{ width: size, height: size }} alt="" aria-hidden />;
}
