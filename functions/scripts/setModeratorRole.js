import { changeModeratorRole } from '../src/moderation/moderatorRole.js';
import { findUidByEmail, runOperatorCommand } from './runOperatorCommand.js';

await runOperatorCommand({
  usage: 'node functions/scripts/setModeratorRole.js --project <id> --email <address> [--revoke]',
  options: { email: { type: 'string' }, revoke: { type: 'boolean', default: false } },
  async run(context, { values: { email, revoke } }) {
    const memberId = await findUidByEmail(context, email);
    await changeModeratorRole(context, { memberId, isModerator: !revoke });
    return revoke
      ? `Revoked the moderator role of ${email}.`
      : `Granted the moderator role to ${email}.`;
  },
});
