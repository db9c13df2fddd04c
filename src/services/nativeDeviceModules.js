import DateTimePicker from '@react-native-community/datetimepicker';
import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import PagerView from 'react-native-pager-view';
import { encodeJpeg } from './device/encodeJpeg.js';
import { pickPhoto } from './device/pickPhoto.js';
import { subscribeToConnectivity } from './device/subscribeToConnectivity.js';

async function requestCameraPermission() {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}

async function getFileSize(uri) {
  return new File(uri).size;
}

function deleteFile(uri) {
  new File(uri).delete();
}

export const nativeDeviceModules = {
  CameraView,
  DateTimePicker,
  PagerView,
  deleteFile,
  encodeJpeg,
  getFileSize,
  openSettings,
  pickPhoto,
  requestCameraPermission,
  subscribeToConnectivity,
};
