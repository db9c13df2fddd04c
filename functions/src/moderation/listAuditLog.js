import { PAGE_SIZE } from '../../domain/limits.js';
import { readPage } from '../paging/readPage.js';

// Entries store ids only, so that erasing a member leaves no nickname in the log.
async function buildAuditItems(firestore, entries) {
  const memberIds = entries.flatMap((entry) => [entry.get('moderatorId'), entry.get('targetId')]);
  const users = await Promise.all(
    [...new Set(memberIds)].filter(Boolean).map((id) => firestore.doc(`users/${id}`).get()),
  );
  const nicknameById = new Map(users.map((user) => [user.id, user.get('nickname')]));

  return entries.map((entry) => {
    const { action, moderatorId, targetId, reason, details, createdAt } = entry.data();
    return {
      id: entry.id,
      action,
      moderatorNickname: nicknameById.get(moderatorId) ?? null,
      targetId,
      targetNickname: nicknameById.get(targetId) ?? null,
      reason,
      details,
      createdAt: createdAt.toMillis(),
    };
  });
}

export function listAuditLog(context, { cursor }) {
  return readPage(context, {
    listName: 'auditLog',
    query: context.firestore.collection('auditLog'),
    orderBy: [['createdAt', 'desc']],
    cursor,
    selectItems: (entries) => buildAuditItems(context.firestore, entries),
  });
}

export async function readRecentAuditItems(firestore, targetId) {
  const entries = await firestore
    .collection('auditLog')
    .where('targetId', '==', targetId)
    .orderBy('createdAt', 'desc')
    .limit(PAGE_SIZE)
    .get();
  return buildAuditItems(firestore, entries.docs);
}
