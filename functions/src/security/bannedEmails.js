import { createHmac } from 'node:crypto';

import { normalizeEmail } from '../../domain/schemas/account.js';
import { deriveKey } from './deriveKey.js';

/** The document whose existence bars a sign-up with `email`. Its id is a keyed hash. */
export function getBannedEmailReference({ firestore, appSecret }, email) {
  const emailHash = createHmac('sha256', deriveKey(appSecret, 'emailHash'))
    .update(normalizeEmail(email))
    .digest('hex');
  return firestore.collection('bannedEmails').doc(emailHash);
}

export async function isEmailBanned(context, email) {
  return (await getBannedEmailReference(context, email).get()).exists;
}
