import { OperationError } from '../../domain/errors.js';
import { getErasureReference } from '../erasure/getErasureReference.js';
import { isEmailBanned } from '../security/bannedEmails.js';
import { readAuthUser } from './authUsers.js';
import { buildNewMemberDocuments } from './newMemberDocuments.js';

export async function createMember(context, registration) {
  const { firestore, auth, caller, now } = context;
  if (caller.user?.status === 'deleting') {
    throw new OperationError('accountUnavailable', "caller's status is 'deleting'");
  }
  if (caller.user) return;

  // A token outlives its Auth record by up to an hour and must not recreate an erased member.
  const authUser = await readAuthUser(context, caller.uid);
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
    const [existingUser, erasure] = await transaction.getAll(
      userReference,
      getErasureReference(firestore, caller.uid),
    );
    // Maintenance would finish that erasure and take the new account with it.
    if (erasure.exists) {
      throw new OperationError('accountUnavailable', "caller's erasure has not finished");
    }
    if (existingUser.exists) return;
    transaction
      .create(userReference, user)
      .set(firestore.doc(`profiles/${caller.uid}`), profile)
      .set(firestore.doc(`settings/${caller.uid}`), settings);
  });
}
