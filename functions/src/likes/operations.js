import {
  emptyInputSchema,
  memberInputSchema,
  pageInputSchema,
} from '../../domain/schemas/common.js';
import { createLike } from './createLike.js';
import { getLikeSummary, listReceivedLikes, listSentLikes, skipLike } from './likeLists.js';

const listOptions = { access: 'member', schema: pageInputSchema, rateLimit: 'reads' };

export const likeOperations = {
  createLike: { access: 'verified', schema: memberInputSchema, handler: createLike },
  skipLike: { access: 'member', schema: memberInputSchema, handler: skipLike },
  listReceivedLikes: { ...listOptions, handler: listReceivedLikes },
  listSentLikes: { ...listOptions, handler: listSentLikes },
  getLikeSummary: { ...listOptions, schema: emptyInputSchema, handler: getLikeSummary },
};
