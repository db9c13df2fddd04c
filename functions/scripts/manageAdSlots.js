import { readFile } from 'node:fs/promises';

import { createAdSlot, deleteAdSlot, listAdSlots, setAdSlotActive } from '../src/ads/adSlots.js';
import { runOperatorCommand, UsageError } from './runOperatorCommand.js';

const USAGE = `node functions/scripts/manageAdSlots.js --project <id> <command>
  list
  create --image <JPEG or PNG file> --advertiser <name> --url <https URL>
         --title-ja <text> --title-en <text> --body-ja <text> --body-en <text>
  activate <slotId>
  deactivate <slotId>
  delete <slotId>`;

const CREATE_OPTIONS = ['image', 'advertiser', 'url', 'title-ja', 'title-en', 'body-ja', 'body-en'];

const SLOT_COMMANDS = {
  activate: (context, slotId) => setAdSlotActive(context, slotId, true),
  deactivate: (context, slotId) => setAdSlotActive(context, slotId, false),
  delete: deleteAdSlot,
};

async function formatSlotList(context) {
  const rows = (await listAdSlots(context)).map(({ id, active, advertiser, targetUrl }) =>
    [id, active ? 'active' : 'inactive', advertiser, targetUrl].join('\t'),
  );
  return rows.join('\n') || 'There are no ad slots.';
}

async function createSlotFromOptions(context, values) {
  const missingOption = CREATE_OPTIONS.find((name) => !values[name]);
  if (missingOption) throw new UsageError(`--${missingOption} is required`);
  await createAdSlot(context, {
    imageBuffer: await readFile(values.image),
    advertiser: values.advertiser,
    targetUrl: values.url,
    title: { ja: values['title-ja'], en: values['title-en'] },
    body: { ja: values['body-ja'], en: values['body-en'] },
  });
}

async function changeSlot(context, command, slotId) {
  if (!Object.hasOwn(SLOT_COMMANDS, command)) {
    throw new UsageError(`command must be one of those below, got ${command}`);
  }
  if (!slotId) throw new UsageError(`${command} requires a slotId`);
  await SLOT_COMMANDS[command](context, slotId);
}

await runOperatorCommand({
  usage: USAGE,
  options: Object.fromEntries(CREATE_OPTIONS.map((name) => [name, { type: 'string' }])),
  async run(context, { values, positionals: [command, slotId] }) {
    if (command === 'create') await createSlotFromOptions(context, values);
    else if (command !== 'list') await changeSlot(context, command, slotId);
    return formatSlotList(context);
  },
});
