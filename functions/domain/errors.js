// Maps each stable errorCode to the status of the HttpsError that carries it.
export const STATUS_BY_ERROR_CODE = {
  signInRequired: 'unauthenticated',
  recentSignInRequired: 'failed-precondition',
  registrationRequired: 'failed-precondition',
  accountSuspended: 'permission-denied',
  accountUnavailable: 'permission-denied',
  permissionDenied: 'permission-denied',
  invalidInput: 'invalid-argument',
  invalidCursor: 'invalid-argument',
  notFound: 'not-found',
  readRateLimited: 'resource-exhausted',

  basicInfoLocked: 'failed-precondition',
  memberUnavailable: 'not-found',
  visibilityRequired: 'failed-precondition',

  photoRequired: 'failed-precondition',
  photoLimitReached: 'resource-exhausted',
  uploadRateLimited: 'resource-exhausted',
  uploadFailed: 'unavailable',
  imageTooLarge: 'invalid-argument',
  imageTooManyPixels: 'invalid-argument',
  imageFormatUnsupported: 'invalid-argument',
  imageCorrupt: 'invalid-argument',

  idVerificationRequired: 'failed-precondition',
  idAlreadySubmitted: 'failed-precondition',
  idSubmissionRateLimited: 'resource-exhausted',

  likeLimitReached: 'resource-exhausted',

  communityLimitReached: 'resource-exhausted',
  communityNotJoined: 'failed-precondition',
  proposalLimitReached: 'resource-exhausted',

  matchClosed: 'failed-precondition',
  subscriptionRequired: 'failed-precondition',
  messageRateLimited: 'resource-exhausted',
  receiptInvalid: 'invalid-argument',
  receiptAlreadyUsed: 'already-exists',

  reportRateLimited: 'resource-exhausted',
  alreadyDecided: 'failed-precondition',
};

/** An expected failure. The app translates `errorCode`; `message` is for logs only. */
export class OperationError extends Error {
  constructor(errorCode, message, details = {}) {
    super(message);
    this.name = 'OperationError';
    this.errorCode = errorCode;
    this.details = details;
  }
}
