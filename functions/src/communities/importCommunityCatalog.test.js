import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { importCommunityCatalog, readCommunityCatalog } from './importCommunityCatalog.js';

const server = setUpTestServer();

test('creates every catalog entry with a count of 0', async () => {
  const catalog = await readCommunityCatalog();

  const { createdCount } = await importCommunityCatalog(server.firestore);

  expect(createdCount).toBe(catalog.length);
  expect(await server.readDocument('communities/child-dates-ok')).toMatchObject({
    name: { ja: '子連れデートOK', en: 'Child dates OK' },
    memberCount: 0,
  });
});

test('writes nothing when it is repeated', async () => {
  await importCommunityCatalog(server.firestore);
  const expectedCommunities = await server.readCollection('communities');

  await importCommunityCatalog(server.firestore);

  expect(await server.readCollection('communities')).toEqual(expectedCommunities);
});

test('updates an edited entry and keeps its count', async () => {
  const [entry] = await readCommunityCatalog();
  await importCommunityCatalog(server.firestore, [entry]);
  await server.firestore.doc(`communities/${entry.id}`).update({ memberCount: 7 });

  const counts = await importCommunityCatalog(server.firestore, [{ ...entry, keywords: ['new'] }]);

  expect(counts).toEqual({ createdCount: 0, updatedCount: 1, unchangedCount: 0 });
  expect(await server.readDocument(`communities/${entry.id}`)).toMatchObject({
    keywords: ['new'],
    memberCount: 7,
  });
});

test('runs as an operator command and prints the counts', async () => {
  const { length } = await readCommunityCatalog();

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['functions/scripts/importCommunityCatalog.js', '--project', server.projectId],
    { env: process.env },
  );

  expect(stdout).toBe(`Communities: ${length} created, 0 updated, 0 unchanged.\n`);
});
