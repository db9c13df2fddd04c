import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  verifyBeforeUpdateEmail,
} from 'firebase/auth';
import pTimeout from 'p-timeout';

export const AUTH_TIMEOUT_MS = 15_000;

function applyTimeout(request) {
  return pTimeout(request, { milliseconds: AUTH_TIMEOUT_MS });
}

export function signInUser({ auth }, { email, password }) {
  return applyTimeout(signInWithEmailAndPassword(auth, email, password));
}

/** Creates the Auth record and signs in with it. */
export function createAuthUser({ auth }, { email, password }) {
  return applyTimeout(createUserWithEmailAndPassword(auth, email, password));
}

/** Deletes the signed-in Auth record and signs out. */
export function deleteAuthUser({ auth }) {
  return applyTimeout(deleteUser(auth.currentUser));
}

/** Renews `auth_time`, which deletion and changes of credentials require to be recent. */
export function reauthenticateUser({ auth }, password) {
  const credential = EmailAuthProvider.credential(auth.currentUser.email, password);
  return applyTimeout(reauthenticateWithCredential(auth.currentUser, credential));
}

/** The address changes outside the app, when a link is opened, so the SDK's copy can be stale. */
export async function fetchCurrentEmail({ auth: { currentUser } }) {
  await applyTimeout(reload(currentUser));
  return currentUser.email;
}

export function sendVerificationEmail({ auth }, language) {
  auth.languageCode = language;
  return applyTimeout(sendEmailVerification(auth.currentUser));
}

export function requestPasswordReset({ auth }, { email, language }) {
  auth.languageCode = language;
  return applyTimeout(sendPasswordResetEmail(auth, email));
}

/** Sends a link to `email`. The address changes only when that link is opened. */
export async function requestEmailChange(apiClient, { email, password, language }) {
  await reauthenticateUser(apiClient, password);
  apiClient.auth.languageCode = language;
  await applyTimeout(verifyBeforeUpdateEmail(apiClient.auth.currentUser, email));
}

export async function changePassword(apiClient, { password, newPassword }) {
  await reauthenticateUser(apiClient, password);
  await applyTimeout(updatePassword(apiClient.auth.currentUser, newPassword));
}
