import { randomUUID } from 'node:crypto';

import { createPairId } from '@hidamari/functions/domain/pairId.js';
import { deliverMessage } from '@hidamari/functions/src/chat/deliverMessage.js';
import { eraseMember } from '@hidamari/functions/src/erasure/eraseMember.js';
import { syncMemberSearchIndex } from '@hidamari/functions/src/members/memberSearchIndex.js';

import { buildPendingMessage } from '../server/chatFixtures.js';

export const PHONE_NUMBER = '090-1234-5678';

/** Writes as the phone does: once per id, and only where the rules would admit it. */
function createMessageIfMissing(server, { matchId, messageId, senderId }) {
  const { firestore } = server;
  return firestore.runTransaction(async (transaction) => {
    const [match, message] = await transaction.getAll(
      firestore.doc(`matches/${matchId}`),
      firestore.doc(`matches/${matchId}/messages/${messageId}`),
    );
    if (message.exists || match.get('state') !== 'active') return message.exists;
    server.advanceClock(1);
    const fields = { matchId, senderId, body: `${messageId.at(-1)}: ${PHONE_NUMBER}` };
    transaction.create(message.ref, buildPendingMessage({ ...fields, sentAt: server.getNow() }));
    return true;
  });
}

/**
 * Each action takes `{ member, partner, communityId }` and returns `{ requests, runTrigger? }`.
 * A request keeps its ids when it is repeated. Written messages are added to `acceptedMessages`.
 */
export function createLoadActions(server, { members, imageBase64, acceptedMessages }) {
  const createRequest = (member, operation, input) => () =>
    server.callOperation(member, operation, input);
  const defineCall = (operation, buildInput) => (step) => ({
    requests: [createRequest(step.member, operation, buildInput(step))],
  });
  const buildPartnerInput = ({ partner }) => ({ memberId: partner.uid });
  const buildCommunityInput = ({ communityId }) => ({ communityId });

  return {
    createLike: defineCall('createLike', buildPartnerInput),
    blockMember: defineCall('blockMember', buildPartnerInput),
    joinCommunity: defineCall('joinCommunity', buildCommunityInput),
    leaveCommunity: defineCall('leaveCommunity', buildCommunityInput),
    markMessagesRead: defineCall('markMessagesRead', ({ member, partner }) => ({
      matchId: createPairId(member.uid, partner.uid),
    })),
    replacePhoto: defineCall('createPhoto', ({ member }) => ({
      photoId: randomUUID(),
      imageBase64,
      replacedPhotoId: member.photoIds[0],
    })),

    likeEveryMan: ({ member }) => ({
      requests: members
        .filter(({ gender }) => gender === 'male')
        .map(({ uid }) => createRequest(member, 'createLike', { memberId: uid })),
    }),

    sendMessage({ member, partner }) {
      const params = { matchId: createPairId(member.uid, partner.uid), messageId: randomUUID() };
      async function writeMessage() {
        const isAccepted = await createMessageIfMissing(server, {
          ...params,
          senderId: member.uid,
        });
        if (isAccepted) acceptedMessages.set(params.messageId, params.matchId);
      }
      return {
        requests: [writeMessage],
        runTrigger: () => deliverMessage(server.createContext(), params),
      };
    },

    editProfile({ member: { uid } }) {
      const changes = { intro: `Introduction ${randomUUID().at(-1)}` };
      return {
        requests: [() => server.firestore.doc(`profiles/${uid}`).update(changes)],
        runTrigger: () => syncMemberSearchIndex(server.createContext(), uid),
      };
    },

    eraseMemberData: ({ member }) => ({
      requests: [createRequest(member, 'eraseMemberData')],
      runTrigger: () => eraseMember(server.createContext(), member.uid, member.email),
    }),
  };
}
