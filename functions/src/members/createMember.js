import { OperationError } from '../../domain/errors.js';
import { isEmailBanned } from '../security/bannedEmails.js';
import { buildNewMemberDocuments } from './newMemberDocuments.js';

async function readAuthUser(auth, uid) {
  const { users } = await auth.getUsers([{ uid }]);
  return users[0] ?? null;
}

export async function createMember(context, registration) {
  const { firestore, auth, caller, now } = context;
  if (caller.user?.status === 'deleting') {
    throw new OperationError('accountUnavailable', "caller's status is 'deleting'");
  }
  if (caller.user) return;

  // A token outlives its Auth record by up to an hour and must not recreate an erased member.
  const authUser = await readAuthUser(auth, caller.uid);
  if (!authUser?.email || authUser.disabled) {
    throw new OperationError('accountUnavailable', 'caller has no enabled e-mail Auth record');
  }
  if (await isEmailBanned(context, authUser.email)) {
    await auth.deleteUser(caller.uid);
    throw new OperationError('accountUnavailable', "caller's e-mail address is banned");
  }

  const { user, profile, settings } = buildNewMemberDocuments(caller.uid, registration, now);
  await firestore.runTransaction(async (transaction) => {
    const userReference = firestore.doc(`users/${caller.uid}`);
    if ((await transaction.get(userReference)).exists) return;
    transaction
      .create(userReference, user)
      .set(firestore.doc(`profiles/${caller.uid}`), profile)
      .set(firestore.doc(`settings/${caller.uid}`), settings);
  });
}
