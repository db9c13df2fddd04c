import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getPorts } from '../../dev/ports.js';
import { PROJECT_ID } from '../../dev/settings.js';
import { createLogDirectory, REPOSITORY_ROOT } from '../../dev/stack/paths.js';
import { importCommunityCatalog } from '../../functions/src/communities/importCommunityCatalog.js';
import { assertIndexesDeclared } from './indexes/assertIndexesDeclared.js';
import { runCommand } from './runCommand.js';
import { runWithOwnStack } from './runWithOwnStack.js';

const PORT_OFFSET = 200;
const JEST_PATH = path.join(REPOSITORY_ROOT, 'node_modules/.bin/jest');
const jestArguments = process.argv.slice(2);

function hasBrowserTests() {
  const testPaths = execFileSync(JEST_PATH, ['--listTests', ...jestArguments], {
    encoding: 'utf8',
  });
  return testPaths.includes(path.join(REPOSITORY_ROOT, 'test/browser/'));
}

async function runJestAndCheckIndexes() {
  const ports = getPorts();
  const projectIdLogPath = path.join(createLogDirectory(ports), 'project-ids.log');
  await writeFile(projectIdLogPath, `${PROJECT_ID}\n`);

  const jestProcess = spawn(JEST_PATH, jestArguments, {
    stdio: 'inherit',
    env: { ...process.env, HIDAMARI_PROJECT_ID_LOG: projectIdLogPath },
  });
  process.on('exit', () => jestProcess.kill());
  const [exitCode] = await once(jestProcess, 'exit');

  const projectIds = (await readFile(projectIdLogPath, 'utf8')).trim().split('\n');
  await assertIndexesDeclared(ports, projectIds);
  return exitCode === 0;
}

runCommand(() =>
  runWithOwnStack(
    {
      portOffset: PORT_OFFSET,
      needsPreview: hasBrowserTests(),
      loadData: ({ firestore }) => importCommunityCatalog(firestore),
    },
    runJestAndCheckIndexes,
  ),
);
