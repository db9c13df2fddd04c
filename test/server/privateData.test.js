import { importCommunityCatalog } from '../../functions/src/communities/importCommunityCatalog.js';
import { setUpTestServer } from '../support/server/createTestServer.js';

const COMMUNITY_ID = 'child-dates-ok';
const PHONE_NUMBER = '090-1234-5678';
const server = setUpTestServer();

async function createParent() {
  const text = `Call ${PHONE_NUMBER}`;
  const parent = await server.createTestMember({
    nickname: text,
    birthDate: '1983-07-29',
    childDetailsAudience: 'matches',
    photoReviews: ['pending', 'rejected', 'approved'],
    profile: {
      intro: text,
      occupation: text,
      pastMarriageLessons: text,
      partnerHopes: text,
      childrenCount: 2,
      childrenAges: [13, 17],
      childPersonality: `Bookish, ${PHONE_NUMBER}`,
      freeTimeSlots: ['wed-morning'],
    },
  });
  await importCommunityCatalog(server.firestore);
  await server.callOperation(parent, 'joinCommunity', { communityId: COMMUNITY_ID });
  return parent;
}

async function collectResponses(viewer, parent, calls) {
  const responses = [];
  for (const [operation, input] of calls) {
    const response = JSON.stringify(await server.callOperation(viewer, operation, input));
    expect(response).toContain(parent.uid);
    responses.push(response);
  }
  return responses.join('\n');
}

function listPrivateValues({ email, photoIds: [pendingPhotoId, rejectedPhotoId] }) {
  return [
    '1983-07-29',
    'birthDate',
    'lastActiveAt',
    'wed-morning',
    PHONE_NUMBER,
    email,
    pendingPhotoId,
    rejectedPhotoId,
  ];
}

const findLeaks = (text, values) => values.filter((value) => text.includes(value));

test('no response gives private data or restricted child details to another member', async () => {
  const parent = await createParent();
  const [likedViewer, likingViewer] = [
    await server.createTestMember({ gender: 'male' }),
    await server.createTestMember({ gender: 'male' }),
  ];
  await server.sendLike(parent, likedViewer);
  await server.sendLike(likingViewer, parent);

  const responses = [
    await collectResponses(likedViewer, parent, [
      ['searchMembers'],
      ['getMemberProfile', { memberId: parent.uid }],
      ['listCommunityMembers', { communityId: COMMUNITY_ID }],
      ['listReceivedLikes'],
    ]),
    await collectResponses(likingViewer, parent, [['listSentLikes']]),
  ].join('\n');

  expect(findLeaks(responses, [...listPrivateValues(parent), 'Bookish', '13,17'])).toEqual([]);
});

test('no response, readable document or push gives private data to a match', async () => {
  const parent = await createParent();
  const viewer = await server.createTestMember({ gender: 'male' });
  await server.sendLike(parent, viewer);

  const responses = await collectResponses(viewer, parent, [
    ['createLike', { memberId: parent.uid }],
    ['getMemberProfile', { memberId: parent.uid }],
    ['getChatPartners', { memberIds: [parent.uid] }],
  ]);
  await server.callOperation(viewer, 'blockMember', { memberId: parent.uid });

  const readableData = JSON.stringify([
    await server.readCollection('matches'),
    await server.readDocument(`chatSummaries/${viewer.uid}_${parent.uid}`),
    await server.readDocument(`blocks/${viewer.uid}_${parent.uid}`),
    server.pushService.listSent(viewer.uid),
  ]);
  expect(findLeaks(responses + readableData, listPrivateValues(parent))).toEqual([]);
});
