import path from 'node:path';
import { parseArgs } from 'node:util';
import { getPorts } from './ports.js';
import { TEST_LOGINS } from './seed/logins.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { LOOPBACK_HOST, TEST_PASSWORD } from './settings.js';
import { exitCleanlyOnSignals, stopAllProcesses } from './stack/childProcesses.js';
import { createLogDirectory } from './stack/paths.js';
import {
  assertPortsAvailable,
  assertPrerequisites,
  findLanAddress,
  getBindAddress,
} from './stack/preflight.js';
import { startBackend } from './stack/startBackend.js';
import { startPhoneMetro, startPreview } from './stack/startMetro.js';
import { warmUpFunctions } from './stack/warmUpFunctions.js';

function printProgress(text) {
  console.log(`${String(Math.round(process.uptime())).padStart(4)} s  ${text}`);
}

async function startSeededBackend(options) {
  const server = await startBackend(options);
  printProgress('Emulators and fake services are up; seeding');
  await seedDatabase(server.backend, { onProgress: printProgress });
  await warmUpFunctions(server.backend);
  printProgress('Functions are warm');
  return server;
}

async function startBundlers(options) {
  const preview = await startPreview(options);
  printProgress('Browser preview is bundled');
  const phoneMetro = await startPhoneMetro(options);
  printProgress('Metro for phones is up');
  return [preview, phoneMetro];
}

function printSummary({ host, ports }) {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(24)}${description}`,
  );
  const lanHint = host === LOOPBACK_HOST ? ' (a real phone needs: npm run dev -- --lan)' : '';
  console.log(`
Hidamari is ready. Ctrl-C stops everything.

  Browser preview   http://${host}:${ports.preview}
  Control page      http://${host}:${ports.fakeServices}
  Phone             exp://${host}:${ports.metro}${lanHint}
  Logs              ${path.relative('.', createLogDirectory(ports))}

Test logins (password: ${TEST_PASSWORD})

${loginLines.join('\n')}
`);
}

async function main() {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const options = { host: values.lan ? findLanAddress() : LOOPBACK_HOST, ports: getPorts() };
  assertPrerequisites();
  await assertPortsAvailable(options.ports, getBindAddress(options.host));

  exitCleanlyOnSignals();
  printProgress('Starting the Firebase emulators and Metro');
  const servers = await Promise.all([startSeededBackend(options), startBundlers(options)]);
  printSummary(options);
  throw await Promise.race(servers.flat().map(({ crashed }) => crashed));
}

main().catch(async (error) => {
  console.error(error.message);
  await stopAllProcesses();
  process.exit(1);
});
