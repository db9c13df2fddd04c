import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDeviceModules } from '../../../context/ServicesContext.js';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';

// ISO/IEC 7810: ID-1 for cards and ID-3 for a passport's photo page.
const CARD_ASPECT_RATIO = 85.6 / 54;
const PASSPORT_ASPECT_RATIO = 125 / 88;

function getGuideStyle(subject, size) {
  if (subject === 'selfie') {
    return { width: size * 0.62, height: size * 0.8, borderRadius: '50%' };
  }
  const width = size * 0.88;
  const aspectRatio = subject === 'passport' ? PASSPORT_ASPECT_RATIO : CARD_ASPECT_RATIO;
  return { width, height: width / aspectRatio, borderRadius: radii.input };
}

/** The camera preview, dimmed outside a guide. `subject` is 'selfie' or a document type. */
export function Viewfinder({ subject, isActive, cameraProps }) {
  const styles = useStyles();
  const { CameraView } = useDeviceModules();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * spacing.screen, height * 0.44);
  return (
    <View aria-hidden style={[styles.viewfinder, { width: size, height: size }]}>
      {isActive && (
        <CameraView
          facing={subject === 'selfie' ? 'front' : 'back'}
          style={StyleSheet.absoluteFill}
          {...cameraProps}
        />
      )}
      <View style={[styles.guide, getGuideStyle(subject, size)]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.mediaBackground,
  },
  guide: {
    borderWidth: 3,
    borderColor: colors.onMedia,
    boxShadow: `0 0 0 300px ${colors.scrim}`,
  },
}));
