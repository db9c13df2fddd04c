import { createBlankProfile } from '../../domain/profile.js';
import { writeMemberSearchIndex } from '../members/memberSearchIndex.js';
import { writeAuditEntry } from './auditLog.js';
import { readTargetSources } from './targets.js';

export function clearProfileText(context, { memberId, fields, reason }) {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const sources = await readTargetSources(context, transaction, memberId);
    const blankProfile = createBlankProfile(sources.user.eligibility);
    const changes = Object.fromEntries(fields.map((field) => [field, blankProfile[field]]));

    transaction.update(firestore.doc(`profiles/${memberId}`), changes);
    writeMemberSearchIndex(firestore, transaction, {
      ...sources,
      profile: { ...sources.profile, ...changes },
    });
    writeAuditEntry(context, transaction, {
      action: 'clearProfileText',
      targetId: memberId,
      reason,
      details: { fields },
    });
  });
}
