import { getBannedEmailReference } from './bannedEmails.js';

/** Resolves to null if the Auth record is gone. */
export async function readMemberEmail({ auth }, memberId) {
  const { users } = await auth.getUsers([{ uid: memberId }]);
  return users[0]?.email ?? null;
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
