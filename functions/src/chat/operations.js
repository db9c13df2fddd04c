import * as v from 'valibot';

import { createListSchema, documentIdSchema } from '../../domain/schemas/common.js';
import { closeMatch } from './closeMatch.js';
import { getChatPartners } from './getChatPartners.js';
import { markMessagesRead } from './markMessagesRead.js';
import { setChatMuted } from './setChatMuted.js';

// Firestore's limit on the values of an `in` filter.
const MAX_PARTNER_COUNT = 30;

const matchInputSchema = v.object({ matchId: documentIdSchema });

// 'registered' admits suspended members, who may still read their chats.
export const chatOperations = {
  getChatPartners: {
    access: 'registered',
    schema: v.object({ memberIds: createListSchema(documentIdSchema, MAX_PARTNER_COUNT) }),
    rateLimit: 'reads',
    handler: getChatPartners,
  },
  markMessagesRead: { access: 'registered', schema: matchInputSchema, handler: markMessagesRead },
  setChatMuted: {
    access: 'member',
    schema: v.object({ matchId: documentIdSchema, isMuted: v.boolean() }),
    handler: setChatMuted,
  },
  closeMatch: { access: 'member', schema: matchInputSchema, handler: closeMatch },
};
