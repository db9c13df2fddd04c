import * as v from 'valibot';
import { REPORT_REASONS } from '../enums.js';
import { MAX_REPORT_NOTE_LENGTH } from '../limits.js';
import { createOptionalTextSchema } from './common.js';

export const reportFormSchema = v.object({
  reason: v.picklist(REPORT_REASONS, 'reportReasonRequired'),
  note: createOptionalTextSchema(MAX_REPORT_NOTE_LENGTH, 'reportNoteTooLong'),
  shouldBlock: v.optional(v.boolean(), false),
});
