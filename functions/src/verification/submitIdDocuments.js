import { OperationError } from '../../domain/errors.js';
import { isIdentityLocked } from '../../domain/profile.js';
import {
  assertBelowRateLimit,
  incrementRateLimitUsage,
  readRateLimitUsage,
} from '../api/rateLimits.js';
import { normalizeBase64Image } from '../media/normalizeImage.js';
import { storeFiles } from '../media/storeFiles.js';
import { readEarlierUpload } from '../media/uploadDocuments.js';
import { writeUserChanges } from '../members/memberSearchIndex.js';
import { runCallerTransaction } from '../members/runCallerTransaction.js';

function assertNoSubmissionInForce(user) {
  if (!isIdentityLocked(user)) return;
  throw new OperationError(
    'idAlreadySubmitted',
    `idStatus must be 'none' or 'rejected', got '${user.idStatus}'`,
  );
}

// Only stored submissions count towards the daily limit, so a failed upload can be retried.
function createSubmissionDocument(context, reference, fields) {
  const { firestore, caller, now } = context;
  return runCallerTransaction(context, async (transaction, sources) => {
    if ((await transaction.get(reference)).exists) return;
    assertNoSubmissionInForce(sources.user);
    const usage = await readRateLimitUsage(context, caller.uid, 'idSubmissions', transaction);
    assertBelowRateLimit(usage);

    incrementRateLimitUsage(transaction, usage);
    transaction.create(reference, {
      userId: caller.uid,
      ...fields,
      submittedAt: now,
      decidedAt: null,
      decision: null,
      reason: null,
    });
    writeUserChanges(firestore, transaction, sources, {
      idStatus: 'pending',
      idRejectReason: null,
    });
  });
}

export async function submitIdDocuments(context, input) {
  const { firestore, caller } = context;
  const { submissionId, documentType, documentBase64, selfieBase64 } = input;
  const documentReference = firestore.doc(`idSubmissions/${submissionId}`);
  if (await readEarlierUpload(context, documentReference)) return;
  assertNoSubmissionInForce(caller.user);

  const documentImage = await normalizeBase64Image(documentBase64);
  const selfieImage = await normalizeBase64Image(selfieBase64);
  const docKey = `id/${caller.uid}/${submissionId}-document`;
  const selfieKey = `id/${caller.uid}/${submissionId}-selfie`;
  await storeFiles(context, {
    buffersByKey: { [docKey]: documentImage.imageBuffer, [selfieKey]: selfieImage.imageBuffer },
    documentReference,
    createDocument: () =>
      createSubmissionDocument(context, documentReference, { documentType, docKey, selfieKey }),
  });
}
