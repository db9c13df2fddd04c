import { countDocuments } from '../database/queries.js';
import { buildMemberCards } from '../members/memberCard.js';
import { readVisibleMembers } from '../members/visibility.js';

async function filterActivePartnerIds({ firestore, caller }, memberIds) {
  const summariesQuery = firestore
    .collection('chatSummaries')
    .where('ownerId', '==', caller.uid)
    .where('state', '==', 'active')
    .where('partnerId', 'in', memberIds);
  // The ids come from the caller's own chat list, so a count (one read) nearly always settles it.
  if ((await countDocuments(summariesQuery)) === memberIds.length) return memberIds;
  const partnerIds = (await summariesQuery.get()).docs.map((summary) => summary.get('partnerId'));
  return memberIds.filter((memberId) => partnerIds.includes(memberId));
}

/** Returns the cards of active matches. A suspended caller reads chats without them. */
export async function getChatPartners(context, { memberIds }) {
  if (memberIds.length === 0 || context.caller.user.status !== 'active') return { items: [] };
  const partnerIds = await filterActivePartnerIds(context, [...new Set(memberIds)]);
  const entries = await readVisibleMembers(context, partnerIds, { hasLikedViewer: true });
  return { items: await buildMemberCards(context, entries, 'matched') };
}
