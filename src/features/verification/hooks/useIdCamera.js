import { MAX_IMAGE_EDGE_PX } from '@hidamari/functions/domain/limits.js';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceModules } from '../../../context/ServicesContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { playLightHaptic } from '../../../services/haptics.js';

/** Drives a CameraView. `onCapture` receives the picture as a base64 JPEG. */
export function useIdCamera(onCapture) {
  const { t } = useTranslation();
  const { encodeJpeg, deleteFile } = useDeviceModules();
  const showToast = useToast();
  const cameraRef = useRef(null);
  const [status, setStatus] = useState('starting');
  const handleCameraReady = useCallback(() => setStatus('ready'), []);

  async function takePicture() {
    const picture = await cameraRef.current.takePictureAsync();
    // Both calls write to the cache directory, where an ID image must not remain.
    const jpeg = await encodeJpeg(picture, MAX_IMAGE_EDGE_PX).finally(() =>
      deleteFile(picture.uri),
    );
    deleteFile(jpeg.uri);
    return jpeg.base64;
  }

  const { mutate, isPending } = useMutation({
    mutationFn: takePicture,
    gcTime: 0,
    onError: () => showToast(t('verification.capture.failed'), 'error'),
  });

  return {
    cameraProps: {
      ref: cameraRef,
      onCameraReady: handleCameraReady,
      onMountError: () => setStatus('failed'),
    },
    hasFailed: status === 'failed',
    canCapture: status === 'ready' && !isPending,
    restartCamera: () => setStatus('starting'),
    capturePicture: () => {
      playLightHaptic();
      mutate(undefined, { onSuccess: onCapture });
    },
  };
}
