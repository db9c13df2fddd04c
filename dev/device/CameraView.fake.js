import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getSampleImage } from './sampleImages.js';

/** expo-camera's CameraView: the back camera sees a sample ID and the front one a portrait. */
export function createFakeCameraView(fakeServicesClient) {
  return function FakeCameraView({ ref, facing, onCameraReady, onMountError, style, children }) {
    const image = getSampleImage(fakeServicesClient, facing === 'front' ? 'portrait' : 'id-card');

    useImperativeHandle(ref, () => ({ takePictureAsync: async () => image }));
    useEffect(() => {
      onCameraReady?.();
    }, [onCameraReady]);

    return (
      <View testID="camera-view" style={[styles.camera, style]}>
        <Image
          source={{ uri: image.uri }}
          resizeMode={facing === 'front' ? 'cover' : 'contain'}
          onError={onMountError}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  camera: { backgroundColor: '#6b5a4e', overflow: 'hidden' },
});
