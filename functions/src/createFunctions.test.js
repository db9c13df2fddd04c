import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// A child process, because the question is what Node itself loads for the production entry.
const INSPECTION_SCRIPT = `
  import { createRequire } from 'node:module';
  const functions = await import('@hidamari/functions');
  const loadedPaths = Object.keys(createRequire(import.meta.url).cache);
  console.log(JSON.stringify({
    endpoints: Object.entries(functions).map(([name, { __endpoint }]) => ({ name, ...__endpoint })),
    isSharpLoaded: loadedPaths.some((path) => path.includes('sharp')),
  }));
`;

let entry;

beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', INSPECTION_SCRIPT],
    { env: process.env },
  );
  entry = JSON.parse(stdout);
});

test('exports the seven functions in asia-northeast1, each with the app secret', () => {
  const expectedNames = [
    'deliverMessage',
    'handleApiRequest',
    'handleAuthUserDeleted',
    'handleUploadRequest',
    'runMaintenance',
    'serveMedia',
    'syncMemberSearchIndex',
  ];

  expect(entry.endpoints).toMatchObject(
    expectedNames.map((name) => ({
      name,
      region: ['asia-northeast1'],
      secretEnvironmentVariables: [{ key: 'APP_SECRET' }],
    })),
  );
});

test('does not load sharp at start', () => {
  expect(entry.isSharpLoaded).toBe(false);
});
