import { getChatSummaryReference, readPartnerId } from './chatDocuments.js';

export async function setChatMuted(context, { matchId, isMuted }) {
  const partnerId = await readPartnerId(context, matchId);
  await getChatSummaryReference(context.firestore, context.caller.uid, partnerId).update({
    isMuted,
  });
}
