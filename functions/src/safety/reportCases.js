import { REPORT_COUNT_TO_HIDE } from '../../domain/limits.js';

export function getReportCaseReference(firestore, targetId) {
  return firestore.doc(`reportCases/${targetId}`);
}

export function createReportsAgainstQuery(firestore, targetId) {
  return firestore.collection('reports').where('targetId', '==', targetId);
}

export function createOpenReportsQuery(firestore, targetId) {
  return createReportsAgainstQuery(firestore, targetId).where('state', '==', 'open');
}

/** The fields that order the queue: child safety first, then members hidden by the threshold. */
export function summarizeOpenReports(openReports) {
  const hasChildSafetyReport = openReports.some(({ reason }) => reason === 'minor');
  const isHiddenFromSearch = openReports.length >= REPORT_COUNT_TO_HIDE;
  const thresholdPriority = isHiddenFromSearch ? 1 : 2;
  return {
    openReportCount: openReports.length,
    hasChildSafetyReport,
    isHiddenFromSearch,
    priority: hasChildSafetyReport ? 0 : thresholdPriority,
    openedAt: new Date(Math.min(...openReports.map(({ createdAt }) => createdAt.toMillis()))),
  };
}

/** All that remains of a decided report after its target's account is erased. */
export function stripReport({ reason, state, createdAt }) {
  return { reason, state, createdAt };
}
