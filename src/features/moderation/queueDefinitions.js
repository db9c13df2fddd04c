import { createAction } from './moderatorActions.js';

function selectUnresolved(entries, resolvedIds) {
  return entries.filter(({ id }) => !resolvedIds.includes(id));
}

const keepUnresolvedItem = (item, resolvedIds) => (resolvedIds.includes(item.id) ? null : item);

function createActions(names, subjectName, input, resolvedIds) {
  return names.map((name) => createAction(name, subjectName, input, { resolvedIds }));
}

function listReportDecisions({ memberId, nickname, member, reports }) {
  // A report that arrives after the case was loaded has not been read, so it stays open.
  const reportIds = reports.map(({ id }) => id);
  const createDecision = (name, decision) =>
    createAction(
      name,
      nickname,
      { memberId, reportIds },
      { operation: 'decideReportCase', decision, resolvedIds: reportIds },
    );
  return [
    member?.status !== 'removed' && createDecision('removeMember', 'removed'),
    member?.status === 'active' && createDecision('suspendMember', 'suspended'),
    createDecision('actionReports', 'actioned'),
    createDecision('dismissReports', 'dismissed'),
  ].filter(Boolean);
}

/**
 * The four queues, in tab order. `summarizeItem` gives the fields that all items share,
 * `omitResolved` returns what remains to decide of an item (or null), and each action of
 * `listDecisions` names the `resolvedIds` that it settles.
 */
export const QUEUE_DEFINITIONS = {
  idSubmissions: {
    operation: 'listIdSubmissions',
    countField: 'idSubmissionCount',
    art: 'identification-card',
    summarizeItem: ({ id, member, profilePhoto, submittedAt }) => ({
      id,
      memberId: member.id,
      title: member.nickname,
      photo: profilePhoto,
      receivedAt: submittedAt,
    }),
    omitResolved: keepUnresolvedItem,
    listDecisions: ({ id, member }) =>
      createActions(['rejectId', 'approveId'], member.nickname, { submissionId: id }, [id]),
  },
  photos: {
    operation: 'listPendingPhotos',
    countField: 'photoCount',
    art: 'camera',
    summarizeItem: ({ member, photos }) => ({
      id: member.id,
      memberId: member.id,
      title: member.nickname,
      photo: photos[0].image,
      receivedAt: photos[0].createdAt,
    }),
    omitResolved: (item, resolvedIds) => {
      const photos = selectUnresolved(item.photos, resolvedIds);
      return photos.length > 0 ? { ...item, photos } : null;
    },
    listDecisions: ({ member, photos: [{ id }] }) =>
      createActions(['rejectPhoto', 'approvePhoto'], member.nickname, { photoId: id }, [id]),
  },
  reports: {
    operation: 'listReportCases',
    countField: 'reportCaseCount',
    art: 'dove',
    summarizeItem: ({ memberId, nickname, member, photos, openedAt, hasChildSafetyReport }) => ({
      id: memberId,
      memberId: member?.id,
      title: nickname,
      photo: photos[0]?.image,
      receivedAt: openedAt,
      isUrgent: hasChildSafetyReport,
    }),
    omitResolved: (item, resolvedIds) => {
      const reports = selectUnresolved(item.reports, resolvedIds);
      return reports.length > 0 ? { ...item, reports } : null;
    },
    listDecisions: listReportDecisions,
  },
  proposals: {
    operation: 'listCommunityProposals',
    countField: 'proposalCount',
    art: 'light-bulb',
    summarizeItem: ({ id, name, proposer, createdAt }) => ({
      id,
      memberId: proposer.id,
      title: name,
      receivedAt: createdAt,
    }),
    omitResolved: keepUnresolvedItem,
    listDecisions: ({ id, name }) =>
      createActions(['rejectProposal', 'approveProposal'], name, { proposalId: id }, [id]),
  },
};

/** The index of the selected item or, once that has left the queue, of its successor. */
export function findCurrentIndex(items, selection) {
  const selectedIndex = items.findIndex(({ id }) => id === selection.id);
  if (selectedIndex >= 0) return selectedIndex;
  return selection.index < items.length ? selection.index : 0;
}
