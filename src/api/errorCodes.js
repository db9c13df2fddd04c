export const ERROR_CODE_BY_FIREBASE_CODE = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'emailInvalid',
  'auth/network-request-failed': 'network',
  'auth/requires-recent-login': 'recentSignInRequired',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountUnavailable',
  'auth/user-not-found': 'invalidCredentials',
  'auth/user-token-expired': 'signInRequired',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'invalidCredentials',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'signInRequired',
  'functions/unavailable': 'network',
  'permission-denied': 'permissionDenied',
  unavailable: 'network',
};

const TRANSIENT_ERROR_CODES = ['network', 'timeout', 'unknown'];

/** Returns the stable errorCode of an error from an operation, Auth, Firestore or the app. */
export function getErrorCode(error) {
  if (error.name === 'TimeoutError') return 'timeout';
  return (
    error.errorCode ??
    error.details?.errorCode ??
    ERROR_CODE_BY_FIREBASE_CODE[error.code] ??
    'unknown'
  );
}

/** True when repeating the same request can succeed. */
export function isTransientError(error) {
  return TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}
