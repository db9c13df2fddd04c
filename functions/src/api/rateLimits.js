import { FieldValue } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/durations.js';
import { OperationError } from '../../domain/errors.js';
import { JST_OFFSET_MS } from '../../domain/japanTime.js';
import {
  ID_SUBMISSIONS_PER_DAY,
  MESSAGES_PER_MINUTE,
  READS_PER_HOUR,
  REPORTS_PER_DAY,
  UPLOADS_PER_HOUR,
} from '../../domain/limits.js';

// Fixed windows, aligned so that a day starts at midnight in Japan.
const RATE_LIMITS = {
  reads: { limit: READS_PER_HOUR, windowMs: HOUR_MS, errorCode: 'readRateLimited' },
  uploads: { limit: UPLOADS_PER_HOUR, windowMs: HOUR_MS, errorCode: 'uploadRateLimited' },
  messages: { limit: MESSAGES_PER_MINUTE, windowMs: MINUTE_MS, errorCode: 'messageRateLimited' },
  reports: { limit: REPORTS_PER_DAY, windowMs: DAY_MS, errorCode: 'reportRateLimited' },
  idSubmissions: {
    limit: ID_SUBMISSIONS_PER_DAY,
    windowMs: DAY_MS,
    errorCode: 'idSubmissionRateLimited',
  },
};

/** Reads a member's counter. Pass `transaction` where the limit must be exact under concurrency. */
export async function readRateLimitUsage({ firestore, now }, memberId, limitName, transaction) {
  const { limit, windowMs } = RATE_LIMITS[limitName];
  const reference = firestore.collection('rateLimits').doc(`${memberId}_${limitName}`);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const countsByWindow = snapshot.get('countsByWindow') ?? {};
  const windowIndex = Math.floor((now.getTime() + JST_OFFSET_MS) / windowMs);
  const remainingCount = Math.max(0, limit - (countsByWindow[windowIndex] ?? 0));
  return { memberId, limitName, reference, countsByWindow, windowIndex, remainingCount };
}

export function assertBelowRateLimit({ limitName, remainingCount }) {
  if (remainingCount > 0) return;
  const { limit, windowMs, errorCode } = RATE_LIMITS[limitName];
  throw new OperationError(errorCode, `${limitName} must be at most ${limit} per ${windowMs} ms`, {
    limit,
  });
}

/** Adds one use through `writer`, a transaction or batch, and drops the counts of past windows. */
export function incrementRateLimitUsage(writer, usage) {
  const { memberId, reference, windowIndex } = usage;
  const countsByWindow = { [windowIndex]: FieldValue.increment(1) };
  for (const storedIndex of Object.keys(usage.countsByWindow)) {
    if (Number(storedIndex) < windowIndex) countsByWindow[storedIndex] = FieldValue.delete();
  }
  writer.set(reference, { userId: memberId, countsByWindow }, { merge: true });
}

/**
 * Counts one use, or throws past the limit. Simultaneous requests can overshoot slightly;
 * a transaction would make each of a member's requests wait for the others.
 */
export async function consumeRateLimit(context, memberId, limitName) {
  const usage = await readRateLimitUsage(context, memberId, limitName);
  assertBelowRateLimit(usage);
  const batch = context.firestore.batch();
  incrementRateLimitUsage(batch, usage);
  await batch.commit();
}
