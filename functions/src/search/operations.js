import * as v from 'valibot';

import { cursorSchema } from '../../domain/schemas/common.js';
import { searchFiltersSchema } from '../../domain/schemas/search.js';
import { searchMembers } from './searchMembers.js';

export const searchOperations = {
  searchMembers: {
    access: 'member',
    schema: v.object({ filters: v.nullish(searchFiltersSchema, {}), cursor: cursorSchema }),
    rateLimit: 'reads',
    handler: searchMembers,
  },
};
