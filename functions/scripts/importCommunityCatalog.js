import { importCommunityCatalog } from '../src/communities/importCommunityCatalog.js';
import { runOperatorCommand } from './runOperatorCommand.js';

await runOperatorCommand({
  usage: 'node functions/scripts/importCommunityCatalog.js --project <id>',
  async run({ firestore }) {
    const { createdCount, updatedCount, unchangedCount } = await importCommunityCatalog(firestore);
    return `Communities: ${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged.`;
  },
});
