const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Hidamari uses the camera to photograph your ID and take a selfie for verification.',
    NSPhotoLibraryUsageDescription: 'Hidamari uses the photos you choose for your profile.',
  },
  ja: {
    NSCameraUsageDescription: '本人確認のため、身分証と自撮り写真の撮影にカメラを使用します。',
    NSPhotoLibraryUsageDescription: '選んだ写真をプロフィールに掲載するために使用します。',
  },
};

const APPLICATION_ID = 'jp.hidamari.app';
// A development build loads its bundle and reaches the emulators over HTTP on the local network.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

export default {
  name: 'Hidamari',
  slug: 'hidamari',
  scheme: 'hidamari',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { CFBundleDisplayName: 'Hidamari', ...PERMISSION_TEXTS.en } },
    ja: {
      ios: { CFBundleDisplayName: 'ひだまり', ...PERMISSION_TEXTS.ja },
      android: { app_name: 'ひだまり' },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#fff5f7' },
    // The cache holds chats and other members' profiles, which must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@sentry/react-native/expo',
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#fff5f7',
        dark: { backgroundColor: '#17121a' },
      },
    ],
  ],
  extra: {
    firebase: {
      apiKey: process.env.FIREBASE_API_KEY,
      projectId: process.env.FIREBASE_PROJECT_ID,
      appId: process.env.FIREBASE_APP_ID,
    },
    sentryDsn: process.env.SENTRY_DSN,
    supportEmail: process.env.SUPPORT_EMAIL ?? 'support@hidamari.example',
  },
};
