// The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project.
export const PROJECT_ID = 'demo-hidamari';

export const LOOPBACK_HOST = '127.0.0.1';
export const APP_SECRET = 'hidamari-development-secret-0123456789abcdef';
export const TEST_PASSWORD = 'hidamari123';

export const FIREBASE_CONFIG = {
  projectId: PROJECT_ID,
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
};
