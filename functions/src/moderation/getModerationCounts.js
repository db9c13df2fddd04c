import { countDocuments } from '../database/queries.js';
import { createPendingIdSubmissionsQuery } from '../verification/idSubmissions.js';
import { createPendingPhotosQuery } from './photoReview.js';

export async function getModerationCounts({ firestore }) {
  const [idSubmissionCount, photoCount, reportCaseCount, proposalCount] = await Promise.all(
    [
      createPendingIdSubmissionsQuery(firestore),
      createPendingPhotosQuery(firestore),
      firestore.collection('reportCases'),
      firestore.collection('communityProposals').where('state', '==', 'open'),
    ].map(countDocuments),
  );
  return { idSubmissionCount, photoCount, reportCaseCount, proposalCount };
}
