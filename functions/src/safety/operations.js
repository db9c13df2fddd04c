import * as v from 'valibot';

import { documentIdSchema, memberInputSchema, uuidSchema } from '../../domain/schemas/common.js';
import { reportFormSchema } from '../../domain/schemas/report.js';
import { blockMember, unblockMember } from './blocks.js';
import { createReport } from './createReport.js';

export const safetyOperations = {
  blockMember: { access: 'member', schema: memberInputSchema, handler: blockMember },
  unblockMember: { access: 'member', schema: memberInputSchema, handler: unblockMember },
  createReport: {
    access: 'member',
    schema: v.object({
      ...reportFormSchema.entries,
      reportId: uuidSchema,
      memberId: documentIdSchema,
      matchId: v.nullish(documentIdSchema),
    }),
    handler: createReport,
  },
};
