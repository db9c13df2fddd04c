import { getIdTokenResult } from 'firebase/auth';

/**
 * Refreshes an ID token that was issued before the moderator role was granted. The server sets the
 * claim after the user document, so a rejection is worth retrying.
 */
export async function ensureModeratorClaim({ auth }) {
  const { claims } = await getIdTokenResult(auth.currentUser);
  if (claims.role === 'moderator') return true;
  const { role } = (await getIdTokenResult(auth.currentUser, true)).claims;
  if (role === 'moderator') return true;
  throw new Error(`ID token claim role must be 'moderator', got '${role}'`);
}
