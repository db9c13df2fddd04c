import { applyFakeState } from './device/applyFakeState.js';
import { createFakeCameraView } from './device/CameraView.fake.js';
import { FakeDateTimePicker } from './device/DateTimePicker.fake.js';
import { FakePagerView } from './device/PagerView.fake.js';
import { getSampleImage } from './device/sampleImages.js';

async function readBytes(uri) {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function readAsBase64({ uri }) {
  const bytes = await readBytes(uri);
  return { uri, base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')) };
}

/**
 * Device modules with no native code. `overrides` supplies those that do work on the platform;
 * a photo given to `setNextPhoto` (null cancels) takes precedence over `overrides.pickPhoto` once.
 */
export function createFakeDeviceModules({ fakeState, fakeServicesClient, overrides }) {
  const nextPhotos = [];
  const fileSizesByUri = new Map();
  let openSettingsCount = 0;

  const modules = {
    DateTimePicker: FakeDateTimePicker,
    PagerView: FakePagerView,
    CameraView: createFakeCameraView(fakeServicesClient),
    requestCameraPermission: async () => true,
    pickPhoto: async () => ({
      status: 'picked',
      ...getSampleImage(fakeServicesClient, 'portrait'),
    }),
    getFileSize: async (uri) => fileSizesByUri.get(uri) ?? (await readBytes(uri)).length,
    encodeJpeg: readAsBase64,
    deleteFile: () => {},
    async openSettings() {
      openSettingsCount += 1;
    },
    subscribeToConnectivity: () => () => {},
    ...overrides,
  };

  async function pickPhoto() {
    if (nextPhotos.length === 0) return modules.pickPhoto();
    const photo = nextPhotos.shift();
    if (!photo) return { status: 'cancelled' };
    fileSizesByUri.set(photo.uri, photo.fileSize);
    return { status: 'picked', uri: photo.uri, width: photo.width, height: photo.height };
  }

  return {
    ...applyFakeState({ ...modules, pickPhoto }, fakeState),
    setNextPhoto: (photo) => void nextPhotos.push(photo),
    getOpenSettingsCount: () => openSettingsCount,
  };
}
