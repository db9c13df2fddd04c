import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { createJpegBase64 } from '../../../test/support/server/testImages.js';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();

const createMember = (overrides) =>
  server.createTestMember({ idStatus: 'none', photoReviews: [], ...overrides });

async function submitDocuments(member, input) {
  const imageBase64 = await createJpegBase64();
  return server.callOperation(member, 'submitIdDocuments', {
    submissionId: randomUUID(),
    documentType: 'passport',
    documentBase64: imageBase64,
    selfieBase64: imageBase64,
    ...input,
  });
}

test('stores both images and clears an earlier rejection', async () => {
  const idRejectReason = { code: 'unreadable', note: null };
  const member = await createMember({ idStatus: 'rejected', idRejectReason });

  await submitDocuments(member);

  const [submission] = await server.readCollection('idSubmissions');
  expect(submission).toMatchObject({
    userId: member.uid,
    documentType: 'passport',
    decision: null,
  });
  expect(server.mediaStore.listKeys()).toEqual([submission.docKey, submission.selfieKey]);
  expect(await server.readDocument(`users/${member.uid}`)).toMatchObject({
    idStatus: 'pending',
    idRejectReason: null,
  });
});

test('accepts a retry of the same submission without storing a second one', async () => {
  const member = await createMember();
  const input = { submissionId: randomUUID() };
  await submitDocuments(member, input);

  await submitDocuments(member, input);

  expect(await server.readCollection('idSubmissions')).toHaveLength(1);
});

test.each(['pending', 'approved'])('refuses a new submission at idStatus %s', async (idStatus) => {
  await expect(submitDocuments(await createMember({ idStatus }))).rejects.toMatchObject({
    errorCode: 'idAlreadySubmitted',
  });
});

test('stores one of two simultaneous submissions and no orphan file', async () => {
  const member = await createMember();

  await Promise.allSettled([submitDocuments(member), submitDocuments(member)]);

  expect(await server.readCollection('idSubmissions')).toHaveLength(1);
  expect(server.mediaStore.listKeys()).toHaveLength(2);
});

test('stores nothing when the selfie is not an image', async () => {
  const result = submitDocuments(await createMember(), { selfieBase64: btoa('text') });

  await expect(result).rejects.toMatchObject({ errorCode: 'imageFormatUnsupported' });
  expect(server.mediaStore.listKeys()).toEqual([]);
});

test('does not count failed uploads towards the daily limit', async () => {
  const member = await createMember();
  server.mediaStore.setShouldFailUploads(true);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await expect(submitDocuments(member)).rejects.toMatchObject({ errorCode: 'uploadFailed' });
  }
  server.mediaStore.setShouldFailUploads(false);

  await submitDocuments(member);

  expect(await server.readCollection('idSubmissions')).toHaveLength(1);
});

test('refuses the sixth submission in one day', async () => {
  const member = await createMember();
  for (let submissionIndex = 0; submissionIndex < 5; submissionIndex++) {
    await submitDocuments(member);
    await server.firestore.doc(`users/${member.uid}`).update({ idStatus: 'rejected' });
  }

  await expect(submitDocuments(member)).rejects.toMatchObject({
    errorCode: 'idSubmissionRateLimited',
    details: { limit: 5 },
  });
});
