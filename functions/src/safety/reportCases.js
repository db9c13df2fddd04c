import { REPORT_COUNT_TO_HIDE } from '../../domain/limits.js';

export function getReportCaseReference(firestore, targetId) {
  return firestore.doc(`reportCases/${targetId}`);
}

export function createReportsAgainstQuery(firestore, targetId) {
  return firestore.collection('reports').where('targetId', '==', targetId);
}

/** Reads by the case's ids: a query would make reports against different members contend. */
export async function readReportCase(firestore, transaction, targetId) {
  const reportCase = await transaction.get(getReportCaseReference(firestore, targetId));
  if (!reportCase.exists) return { reportCase, openReports: [] };
  const references = reportCase.get('openReportIds').map((id) => firestore.doc(`reports/${id}`));
  return { reportCase, openReports: await transaction.getAll(...references) };
}

export function toReportWithId(snapshot) {
  return { ...snapshot.data(), id: snapshot.id };
}

/** The fields that order the queue: child safety first, then members hidden by the threshold. */
export function summarizeOpenReports(openReports) {
  const hasChildSafetyReport = openReports.some(({ reason }) => reason === 'minor');
  const isHiddenFromSearch = openReports.length >= REPORT_COUNT_TO_HIDE;
  const thresholdPriority = isHiddenFromSearch ? 1 : 2;
  return {
    openReportIds: openReports.map(({ id }) => id),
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
