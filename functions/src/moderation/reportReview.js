import { OperationError } from '../../domain/errors.js';
import { readMemberEmail } from '../members/authUsers.js';
import { writeMemberSearchIndex } from '../members/memberSearchIndex.js';
import { readMemberSources } from '../members/memberSources.js';
import { readPage } from '../paging/readPage.js';
import {
  readReportCase,
  stripReport,
  summarizeOpenReports,
  toReportWithId,
} from '../safety/reportCases.js';
import { writeAnonymousBan } from '../security/bannedEmails.js';
import { writeAuditEntry } from './auditLog.js';
import { readMemberRecord } from './memberViews.js';
import { finishRemoval, SANCTIONS, writeSanction } from './sanctions.js';
import { assertNotCaller, isMemberPresent } from './targets.js';

// Each case carries its message evidence, so a page is smaller than other lists'.
const CASE_PAGE_SIZE = 10;

async function buildCaseItem(context, snapshot) {
  const { nickname, openReportCount, hasChildSafetyReport, isHiddenFromSearch, openedAt } =
    snapshot.data();
  return {
    memberId: snapshot.id,
    nickname,
    openReportCount,
    hasChildSafetyReport,
    isHiddenFromSearch,
    openedAt: openedAt.toMillis(),
    ...(await readMemberRecord(context, snapshot.id)),
  };
}

export function listReportCases(context, { cursor }) {
  return readPage(context, {
    listName: 'reportCases',
    query: context.firestore.collection('reportCases'),
    orderBy: [
      ['priority', 'asc'],
      ['openedAt', 'asc'],
    ],
    cursor,
    pageSize: CASE_PAGE_SIZE,
    selectItems: (cases) => Promise.all(cases.map((snapshot) => buildCaseItem(context, snapshot))),
  });
}

function writeRemainingCase(transaction, reportCase, remainingReports) {
  if (remainingReports.length === 0) {
    transaction.delete(reportCase.ref);
  } else {
    const summary = summarizeOpenReports(remainingReports.map(toReportWithId));
    transaction.update(reportCase.ref, summary);
  }
}

function writeDecision(context, transaction, { sources, email, reports, decision, state, reason }) {
  for (const report of reports) transaction.update(report.ref, { state, decidedAt: context.now });
  if (SANCTIONS[decision]?.previousStatuses.includes(sources.user.status)) {
    writeSanction(context, transaction, { sources, email, status: decision, reason });
  } else {
    writeMemberSearchIndex(context.firestore, transaction, sources);
  }
}

// The account is gone, so the evidence goes too, and a sanction can only ban the address.
function writeDecisionAfterErasure(context, transaction, { reportCase, reports, decision, state }) {
  for (const report of reports)
    transaction.set(report.ref, stripReport({ ...report.data(), state }));
  const emailHash = reportCase.get('emailHash');
  if (SANCTIONS[decision] && emailHash) writeAnonymousBan(context, transaction, emailHash);
}

/**
 * Decides the open reports against a member and applies the sanction, if `decision` is one. With
 * `reportIds`, a report that arrived after the moderator loaded the case stays open.
 */
export async function decideReportCase(context, { memberId, decision, reason, reportIds }) {
  const { firestore } = context;
  assertNotCaller(context, memberId);
  const email = await readMemberEmail(context, memberId);
  const state = decision === 'dismissed' ? 'dismissed' : 'actioned';
  const isDecided = ({ id }) => !reportIds || reportIds.includes(id);

  const isPresent = await firestore.runTransaction(async (transaction) => {
    const [{ reportCase, openReports }, currentSources] = await Promise.all([
      readReportCase(firestore, transaction, memberId),
      readMemberSources(firestore, transaction, memberId),
    ]);
    const reports = openReports.filter(isDecided);
    const remainingReports = openReports.filter((report) => !isDecided(report));
    if (reports.length === 0) {
      throw new OperationError('alreadyDecided', 'memberId has no open report to decide');
    }

    const sources = { ...currentSources, openReportCount: remainingReports.length };
    const outcome = { sources, email, reportCase, reports, decision, state, reason };
    const isTargetPresent = isMemberPresent(sources.user);
    if (isTargetPresent) writeDecision(context, transaction, outcome);
    else writeDecisionAfterErasure(context, transaction, outcome);
    writeRemainingCase(transaction, reportCase, remainingReports);
    writeAuditEntry(context, transaction, {
      action: state === 'dismissed' ? 'dismissReports' : 'actionReports',
      targetId: isTargetPresent ? memberId : null,
      reason,
      details: { reportCount: reports.length },
    });
    return isTargetPresent;
  });
  if (isPresent && decision === 'removed') await finishRemoval(context, memberId);
}
