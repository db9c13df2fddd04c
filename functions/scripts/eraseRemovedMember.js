import { eraseRemovedMember } from '../src/erasure/eraseRemovedMember.js';
import { findUidByEmail, runOperatorCommand, UsageError } from './runOperatorCommand.js';

await runOperatorCommand({
  usage:
    'APP_SECRET=<secret> node functions/scripts/eraseRemovedMember.js --project <id> --email <address>',
  options: { email: { type: 'string' } },
  async run(context, { values: { email } }) {
    if (!context.appSecret)
      throw new UsageError('APP_SECRET is required to hash the banned address');
    await eraseRemovedMember(context, await findUidByEmail(context, email));
    return `Erased the data of ${email}. The address stays banned.`;
  },
});
