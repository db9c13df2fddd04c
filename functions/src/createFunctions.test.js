import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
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

const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));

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

test('deploys on nodejs22, the newest runtime of its first-generation function', async () => {
  expect(entry.endpoints.map(({ platform }) => platform)).toContain('gcfv1');
  expect((await readJson('firebase.json')).functions.runtime).toBe('nodejs22');
});

// To update it, run `npm install --package-lock-only --workspaces=false` in functions/.
test('the deployed lockfile matches package.json', async () => {
  const { dependencies } = await readJson('functions/package.json');
  const { packages } = await readJson('functions/package-lock.json');

  expect(packages[''].dependencies).toEqual(dependencies);
});
