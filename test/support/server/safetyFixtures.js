import { randomUUID } from 'node:crypto';

import { createTestIdentity, TEST_REGISTRATION } from './createTestMember.js';
import { createJpegBase64 } from './testImages.js';

export const SANCTION_REASON = { code: 'harassment', note: null };

export function createModerator(server, nickname = 'Staff') {
  return server.createTestMember({ role: 'moderator', nickname, photoReviews: [] });
}

export async function reportMember(server, reporter, target, overrides) {
  server.advanceClock(1);
  const input = { reportId: randomUUID(), memberId: target.uid, reason: 'spam', ...overrides };
  await server.callOperation(reporter, 'createReport', input);
  return input.reportId;
}

/** Reports `target` once from each of `reporterCount` new members; returns the report ids. */
export async function reportFromNewMembers(server, target, reporterCount) {
  const reportIds = [];
  while (reportIds.length < reporterCount) {
    reportIds.push(await reportMember(server, await server.createTestMember(), target));
  }
  return reportIds;
}

export async function submitId(server, member) {
  server.advanceClock(1);
  const submissionId = randomUUID();
  const imageBase64 = await createJpegBase64();
  await server.callOperation(member, 'submitIdDocuments', {
    submissionId,
    documentType: 'passport',
    documentBase64: imageBase64,
    selfieBase64: imageBase64,
  });
  return submissionId;
}

export async function joinNewCommunity(server, ...members) {
  const communityId = randomUUID();
  await server.firestore.doc(`communities/${communityId}`).set({ memberCount: 0 });
  for (const member of members)
    await server.callOperation(member, 'joinCommunity', { communityId });
  return communityId;
}

export async function listSearchedIds(server, viewer) {
  const cards = await server.listAllItems(viewer, 'searchMembers', { filters: {} });
  return cards.map(({ id }) => id);
}

/** Creates a new account with an address whose Auth record is gone. */
export async function signUpAgain(server, email) {
  const identity = { ...createTestIdentity(), email };
  await server.auth.createUser(identity);
  await server.callOperation(identity, 'createMember', TEST_REGISTRATION);
  return identity;
}
