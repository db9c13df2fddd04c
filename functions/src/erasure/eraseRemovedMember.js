import { OperationError } from '../../domain/errors.js';
import { writeAuditEntry } from '../moderation/auditLog.js';
import { eraseMember } from './eraseMember.js';

/** For a removed member who asks for erasure: they cannot sign in to delete the account. */
export async function eraseRemovedMember(context, memberId) {
  const { firestore } = context;
  const status = (await firestore.doc(`users/${memberId}`).get()).get('status');
  if (status !== 'removed' && status !== 'deleting') {
    throw new OperationError('permissionDenied', `status must be 'removed', got '${status}'`);
  }
  await eraseMember(context, memberId);

  const batch = firestore.batch();
  writeAuditEntry(context, batch, { action: 'eraseMember', targetId: null });
  await batch.commit();
}
