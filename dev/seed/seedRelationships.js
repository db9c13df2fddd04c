import {
  CAMPING_CONVERSATION,
  CLOSED_CONVERSATION,
  LONG_CONVERSATION,
  MASKED_CONVERSATION,
  UNANSWERED_CONVERSATION,
  UNREAD_MESSAGES,
} from './conversations.js';
import { getPastDate } from './getPastDate.js';
import { createChat, createPaidChat, playConversation } from './playConversation.js';

async function seedChats(seed) {
  const { backend, featured, men } = seed;
  const { aoi: woman, kenji, sho } = featured;

  const matchId = await createPaidChat(seed, {
    woman,
    man: men[31],
    messages: CLOSED_CONVERSATION,
    startHoursAgo: 200,
  });
  await backend.callOperation(woman.uid, 'closeMatch', { matchId }, getPastDate(190));

  await createPaidChat(seed, {
    woman,
    man: men[30],
    messages: MASKED_CONVERSATION,
    startHoursAgo: 120,
  });
  await createPaidChat(seed, {
    woman,
    man: men[12],
    messages: LONG_CONVERSATION,
    startHoursAgo: 100,
    endHoursAgo: 44,
  });
  await createChat(seed, {
    woman,
    man: sho,
    messages: UNANSWERED_CONVERSATION,
    startHoursAgo: 25,
    isUnread: true,
  });
  await createChat(seed, { woman, man: kenji, messages: CAMPING_CONVERSATION, startHoursAgo: 1 });
  await playConversation(seed, {
    woman,
    man: kenji,
    messages: UNREAD_MESSAGES,
    startHoursAgo: 0.4,
    isUnread: true,
  });
}

async function seedLikes({ factory }, member, { likers, likedMembers, matchedMembers }) {
  for (const [index, liker] of likers.entries()) {
    await factory.sendLike(liker.uid, member.uid, getPastDate(9 + index * 11));
  }
  for (const [index, likedMember] of likedMembers.entries()) {
    await factory.sendLike(member.uid, likedMember.uid, getPastDate(60 - index * 9));
  }
  for (const [index, matchedMember] of matchedMembers.entries()) {
    await factory.createMatch(matchedMember.uid, member.uid, getPastDate(20 - index * 5));
  }
}

/** Gives the test logins their likes, matches, chats and a blocked member. */
export async function seedRelationships(seed) {
  const { backend, featured, men, women } = seed;
  const { aoi, kenji, sho, mio } = featured;

  await seedLikes(seed, aoi, {
    likers: men.slice(15, 21),
    likedMembers: men.slice(21, 25),
    matchedMembers: men.slice(25, 28),
  });
  await seedLikes(seed, kenji, {
    likers: women.slice(15, 19),
    likedMembers: women.slice(21, 24),
    matchedMembers: women.slice(26, 28),
  });
  await seedLikes(seed, sho, { likers: women.slice(19, 21), likedMembers: [], matchedMembers: [] });
  await seedLikes(seed, mio, { likers: men.slice(28, 30), likedMembers: [], matchedMembers: [] });
  await seedChats(seed);
  await backend.callOperation(aoi.uid, 'blockMember', { memberId: men[32].uid }, getPastDate(70));
}
