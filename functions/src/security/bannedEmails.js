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

/** The member can change their address while suspended, so their bans are found by `userId`. */
export function createMemberBansQuery(firestore, memberId) {
  return firestore.collection('bannedEmails').where('userId', '==', memberId);
}

export function writeEmailBan(context, writer, { memberId, email }) {
  if (email) writer.set(getBannedEmailReference(context, email), { userId: memberId });
}

/** Bans the address of an erased member; `emailHash` is the id of a `getBannedEmailReference`. */
export function writeAnonymousBan({ firestore }, writer, emailHash) {
  writer.set(firestore.collection('bannedEmails').doc(emailHash), { userId: null });
}
