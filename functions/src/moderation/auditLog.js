/**
 * Records a moderator's action in `writer` (a transaction or batch), so that both commit together.
 * `targetId` is the member concerned. `moderatorId` is null when an operator command acts.
 */
export function writeAuditEntry(
  context,
  writer,
  { action, targetId, reason = null, details = {} },
) {
  writer.create(context.firestore.collection('auditLog').doc(), {
    action,
    moderatorId: context.caller?.uid ?? null,
    targetId,
    reason,
    details,
    createdAt: context.now,
  });
}
