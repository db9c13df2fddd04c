import { Timestamp } from 'firebase-admin/firestore';

import { OperationError } from '../../domain/errors.js';
import { MAX_REPORT_NOTE_LENGTH, REPORT_EVIDENCE_MESSAGE_COUNT } from '../../domain/limits.js';
import { createPairId } from '../../domain/pairId.js';
import {
  assertBelowRateLimit,
  incrementRateLimitUsage,
  readRateLimitUsage,
} from '../api/rateLimits.js';
import { createDeliveredMessagesQuery } from '../chat/chatDocuments.js';
import { writeMemberSearchIndex } from '../members/memberSearchIndex.js';
import { readMemberSources } from '../members/memberSources.js';
import { readBlockState, writeBlock } from './blocks.js';
import { readReportCase, summarizeOpenReports, toReportWithId } from './reportCases.js';

const MAX_MERGED_NOTE_LENGTH = 10 * MAX_REPORT_NOTE_LENGTH;

/** Copies the newest messages, oldest first, so that the evidence outlives the chat. */
async function readEvidenceMessages({ firestore, caller }, { memberId, matchId }) {
  if (!matchId) return [];
  if (matchId !== createPairId(caller.uid, memberId)) {
    throw new OperationError('notFound', 'matchId is not the match of the caller and memberId');
  }
  const { docs: messages } = await createDeliveredMessagesQuery(firestore, matchId)
    .limit(REPORT_EVIDENCE_MESSAGE_COUNT)
    .get();
  return messages.reverse().map((message) => ({
    id: message.id,
    isFromTarget: message.get('senderId') === memberId,
    body: message.get('body'),
    sentAt: message.get('sentAt'),
  }));
}

/** A member has one open report per target, so a second one adds its note and messages to it. */
function mergeReports({ id, ...openReport }, newReport) {
  const firstMessages = openReport.messages.slice(0, REPORT_EVIDENCE_MESSAGE_COUNT);
  const isNewMessage = (message) => !firstMessages.some((first) => first.id === message.id);
  const hasNewNote = newReport.note !== null && !openReport.note?.includes(newReport.note);
  const mergedNote = [openReport.note, newReport.note].filter(Boolean).join('\n\n');
  return {
    ...openReport,
    mergedIds: [...(openReport.mergedIds ?? []), id],
    reason: newReport.reason === 'minor' ? 'minor' : openReport.reason,
    note: hasNewNote ? mergedNote.slice(0, MAX_MERGED_NOTE_LENGTH) : openReport.note,
    messages:
      newReport.messages.length > 0
        ? [...firstMessages, ...newReport.messages.filter(isNewMessage)]
        : openReport.messages,
  };
}

export async function createReport(context, input) {
  const { firestore, caller, now } = context;
  const { reportId, memberId, reason, note, shouldBlock } = input;
  const messages = await readEvidenceMessages(context, input);

  await firestore.runTransaction(async (transaction) => {
    const [earlierAttempt, { reportCase, openReports }, blockState, sources, usage] =
      await Promise.all([
        transaction.get(firestore.doc(`reports/${reportId}`)),
        readReportCase(firestore, transaction, memberId),
        readBlockState(context, transaction, memberId),
        readMemberSources(firestore, transaction, memberId),
        readRateLimitUsage(context, caller.uid, 'reports', transaction),
      ]);
    if (shouldBlock) writeBlock(context, transaction, blockState);
    const ownReport = openReports.find((report) => report.get('reporterId') === caller.uid);
    if (earlierAttempt.exists || ownReport?.get('mergedIds')?.includes(reportId)) return;
    assertBelowRateLimit(usage);

    const newReport = {
      reporterId: caller.uid,
      targetId: memberId,
      reason,
      note,
      state: 'open',
      isReporterVerified: caller.user.idStatus === 'approved',
      reportedIntro: sources.profile.intro,
      messages,
      createdAt: Timestamp.fromDate(now),
    };
    const report = ownReport ? mergeReports(toReportWithId(ownReport), newReport) : newReport;
    const otherReports = openReports.filter((snapshot) => snapshot !== ownReport);
    const summary = summarizeOpenReports([
      ...otherReports.map(toReportWithId),
      { ...report, id: reportId },
    ]);

    // The merged report takes the new id, so a decision on the earlier version leaves it open.
    if (ownReport) transaction.delete(ownReport.ref);
    transaction.create(earlierAttempt.ref, report);
    transaction.set(reportCase.ref, { ...summary, nickname: sources.user.nickname });
    writeMemberSearchIndex(firestore, transaction, {
      ...sources,
      openReportCount: summary.openReportCount,
    });
    incrementRateLimitUsage(transaction, usage);
  });
}
