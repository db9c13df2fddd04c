import * as v from 'valibot';
import {
  ID_REJECT_REASONS,
  PHOTO_REJECT_REASONS,
  PROPOSAL_REJECT_REASONS,
  SANCTION_REASONS,
} from '../enums.js';
import { MAX_REVIEW_NOTE_LENGTH } from '../limits.js';
import { createOptionalTextSchema } from './common.js';

/** A moderator's `{ code, note }` reason, with `code` from `presetCodes`. */
export function createReasonSchema(presetCodes) {
  return v.pipe(
    v.object({
      code: v.picklist(presetCodes, 'reasonRequired'),
      note: createOptionalTextSchema(MAX_REVIEW_NOTE_LENGTH, 'reasonNoteTooLong'),
    }),
    v.forward(
      v.check(({ code, note }) => code !== 'other' || note !== null, 'reasonNoteRequired'),
      ['note'],
    ),
  );
}

export const photoRejectReasonSchema = createReasonSchema(PHOTO_REJECT_REASONS);
export const idRejectReasonSchema = createReasonSchema(ID_REJECT_REASONS);
export const proposalRejectReasonSchema = createReasonSchema(PROPOSAL_REJECT_REASONS);
export const sanctionReasonSchema = createReasonSchema(SANCTION_REASONS);

/** `entries` plus `decision`. A rejection requires a `reason`; an approval's `reason` is null. */
export function createDecisionSchema(entries, reasonSchema) {
  return v.pipe(
    v.object({
      ...entries,
      decision: v.picklist(['approved', 'rejected'], 'decisionRequired'),
      reason: v.nullish(reasonSchema, null),
    }),
    v.forward(
      v.check(
        ({ decision, reason }) => decision === 'approved' || reason !== null,
        'reasonRequired',
      ),
      ['reason'],
    ),
    v.transform((input) => (input.decision === 'approved' ? { ...input, reason: null } : input)),
  );
}
