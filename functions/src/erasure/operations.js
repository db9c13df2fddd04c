import { emptyInputSchema } from '../../domain/schemas/common.js';
import { eraseMemberData } from './eraseMember.js';

// 'signedIn' admits a suspended member, an unfinished sign-up and the retry of a deletion.
export const erasureOperations = {
  eraseMemberData: { access: 'signedIn', schema: emptyInputSchema, handler: eraseMemberData },
};
