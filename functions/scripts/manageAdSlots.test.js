import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { setUpTestServer } from '../../test/support/server/createTestServer.js';

const server = setUpTestServer();
const CREATE_ARGUMENTS = [
  'create',
  '--image=assets/icon.png',
  '--advertiser=Komorebi Camp',
  '--url=https://example.com/camp',
  '--title-ja=親子キャンプ',
  '--title-en=Family camping',
  '--body-ja=手ぶらでどうぞ',
  '--body-en=No gear needed',
];

async function runCommand(...commandArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['functions/scripts/manageAdSlots.js', '--project', server.projectId, ...commandArguments],
    { env: process.env },
  );
  return stdout.trim();
}

test('creates, deactivates and deletes a slot, printing the slots each time', async () => {
  const [slotId, ...columns] = (await runCommand(...CREATE_ARGUMENTS)).split('\t');
  expect(columns).toEqual(['active', 'Komorebi Camp', 'https://example.com/camp']);
  expect(await server.readCollection('media')).toHaveLength(1);

  expect(await runCommand('deactivate', slotId)).toContain('inactive');

  expect(await runCommand('delete', slotId)).toBe('There are no ad slots.');
  expect(await server.readCollection('media')).toEqual([]);
});

test.each([
  [CREATE_ARGUMENTS.slice(0, -1), '--body-en is required'],
  [['rename'], 'got rename'],
  [['delete'], 'delete requires a slotId'],
])('exits with the usage for invalid arguments %#', async (commandArguments, expectedMessage) => {
  await expect(runCommand(...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`${expectedMessage}\nUsage:`),
  });
});
