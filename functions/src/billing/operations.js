import * as v from 'valibot';

import { applyReceipt } from './applyReceipt.js';

const MAX_RECEIPT_LENGTH = 100_000;

export const billingOperations = {
  applyReceipt: {
    access: 'member',
    schema: v.object({
      receipt: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_RECEIPT_LENGTH)),
    }),
    handler: applyReceipt,
  },
};
