import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import PagerView from 'react-native-pager-view';
import { encodeJpeg } from './device/encodeJpeg.js';
import { pickPhoto } from './device/pickPhoto.js';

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

function subscribeToConnectivity(listener) {
  // isConnected is null until the first check, which counts as online.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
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
