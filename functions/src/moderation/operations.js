import * as v from 'valibot';

import { PROFILE_TEXT_FIELDS } from '../../domain/enums.js';
import {
  createListSchema,
  cursorSchema,
  documentIdSchema,
  emptyInputSchema,
  memberInputSchema,
  pageInputSchema,
} from '../../domain/schemas/common.js';
import {
  createDecisionSchema,
  idRejectReasonSchema,
  photoRejectReasonSchema,
  sanctionReasonSchema,
} from '../../domain/schemas/reasons.js';
import { clearProfileText } from './clearProfileText.js';
import { getModerationCounts } from './getModerationCounts.js';
import { decideIdSubmission, listIdSubmissions, revokeIdApproval } from './idReview.js';
import { listAuditLog } from './listAuditLog.js';
import { findMembers, getModeratedMember } from './memberLookup.js';
import { changeModeratorRole } from './moderatorRole.js';
import { decidePhoto, listPendingPhotos, takeDownPhoto } from './photoReview.js';
import { decideReportCase, listReportCases } from './reportReview.js';
import { reinstateMember, removeMember, SANCTIONS, suspendMember } from './sanctions.js';

const MAX_QUERY_LENGTH = 254;
const MAX_REPORT_ID_COUNT = 100;

const createMemberSchema = (entries) => v.object({ memberId: documentIdSchema, ...entries });
const defineOperation = (schema, handler) => ({ access: 'moderator', schema, handler });

const sanctionSchema = createMemberSchema({ reason: sanctionReasonSchema });

const reportDecisionSchema = v.pipe(
  createMemberSchema({
    decision: v.picklist(['dismissed', 'actioned', ...Object.keys(SANCTIONS)], 'decisionRequired'),
    reason: v.nullish(sanctionReasonSchema, null),
    reportIds: v.nullish(createListSchema(documentIdSchema, MAX_REPORT_ID_COUNT)),
  }),
  v.forward(
    v.check(({ decision, reason }) => !SANCTIONS[decision] || reason !== null, 'reasonRequired'),
    ['reason'],
  ),
);

const clearProfileTextSchema = createMemberSchema({
  fields: v.nullish(
    v.pipe(
      createListSchema(v.picklist(PROFILE_TEXT_FIELDS), PROFILE_TEXT_FIELDS.length),
      v.nonEmpty(),
    ),
    PROFILE_TEXT_FIELDS,
  ),
  reason: v.nullish(sanctionReasonSchema, null),
});

export const moderationOperations = {
  getModerationCounts: defineOperation(emptyInputSchema, getModerationCounts),
  listIdSubmissions: defineOperation(pageInputSchema, listIdSubmissions),
  decideIdSubmission: defineOperation(
    createDecisionSchema({ submissionId: documentIdSchema }, idRejectReasonSchema),
    decideIdSubmission,
  ),
  listPendingPhotos: defineOperation(pageInputSchema, listPendingPhotos),
  decidePhoto: defineOperation(
    createDecisionSchema({ photoId: documentIdSchema }, photoRejectReasonSchema),
    decidePhoto,
  ),
  listReportCases: defineOperation(pageInputSchema, listReportCases),
  decideReportCase: defineOperation(reportDecisionSchema, decideReportCase),
  findMembers: defineOperation(
    v.object({ query: v.pipe(v.string(), v.maxLength(MAX_QUERY_LENGTH)), cursor: cursorSchema }),
    findMembers,
  ),
  getModeratedMember: defineOperation(memberInputSchema, getModeratedMember),
  suspendMember: defineOperation(sanctionSchema, suspendMember),
  reinstateMember: defineOperation(memberInputSchema, reinstateMember),
  removeMember: defineOperation(sanctionSchema, removeMember),
  takeDownPhoto: defineOperation(
    v.object({ photoId: documentIdSchema, reason: photoRejectReasonSchema }),
    takeDownPhoto,
  ),
  clearProfileText: defineOperation(clearProfileTextSchema, clearProfileText),
  revokeIdApproval: defineOperation(
    createMemberSchema({ reason: idRejectReasonSchema }),
    revokeIdApproval,
  ),
  listAuditLog: defineOperation(pageInputSchema, listAuditLog),
  setModeratorRole: defineOperation(
    createMemberSchema({ isModerator: v.boolean() }),
    changeModeratorRole,
  ),
};
