import { createPairId } from '@hidamari/functions/domain/pairId.js';
import { getPastDate } from './getPastDate.js';

/** Spreads `messages` evenly from `startHoursAgo` to `endHoursAgo`. Read unless `isUnread`. */
export async function playConversation(
  { backend, factory },
  { woman, man, messages, startHoursAgo, endHoursAgo = startHoursAgo - 0.3, isUnread = false },
) {
  const intervalHours = (startHoursAgo - endHoursAgo) / messages.length;
  for (const [index, { isFromMan, body }] of messages.entries()) {
    const [sender, recipient] = isFromMan ? [man, woman] : [woman, man];
    const sentAt = getPastDate(startHoursAgo - index * intervalHours);
    await factory.sendMessage(sender.uid, recipient.uid, body, sentAt);
  }
  if (isUnread) return;

  const matchId = createPairId(woman.uid, man.uid);
  for (const { uid } of [woman, man]) {
    await backend.callOperation(uid, 'markMessagesRead', { matchId }, getPastDate(endHoursAgo));
  }
}

export async function createChat(seed, conversation) {
  const { woman, man, startHoursAgo } = conversation;
  const matchId = await seed.factory.createMatch(
    man.uid,
    woman.uid,
    getPastDate(startHoursAgo + 1),
  );
  await playConversation(seed, conversation);
  return matchId;
}

/** As `createChat`, for a man who has no plan yet. */
export async function createPaidChat(seed, conversation) {
  const { man, startHoursAgo } = conversation;
  await seed.factory.purchasePlan(man.uid, 'm3', getPastDate(startHoursAgo + 2));
  return createChat(seed, conversation);
}
