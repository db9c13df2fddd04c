import { getPorts } from '../../dev/ports.js';
import { LOOPBACK_HOST } from '../../dev/settings.js';
import { exitCleanlyOnSignals, stopAllProcesses } from '../../dev/stack/childProcesses.js';
import { assertPortsAvailable, assertPrerequisites } from '../../dev/stack/preflight.js';
import { startBackend } from '../../dev/stack/startBackend.js';
import { startPreview } from '../../dev/stack/startMetro.js';
import { warmUpFunctions } from '../../dev/stack/warmUpFunctions.js';

async function startPreparedBackend(loadData) {
  const server = await startBackend();
  await loadData(server.backend);
  await warmUpFunctions(server.backend);
  return server;
}

/**
 * Runs `task(backend)` against emulators and fake services of its own, `portOffset` above the ports of
 * `npm run dev`. The offset is set in the environment, which child processes inherit.
 */
export async function runWithOwnStack({ portOffset, needsPreview, loadData }, task) {
  const devPortOffset = Number(process.env.HIDAMARI_PORT_OFFSET ?? 0);
  process.env.HIDAMARI_PORT_OFFSET = String(devPortOffset + portOffset);
  assertPrerequisites();
  await assertPortsAvailable(getPorts(), LOOPBACK_HOST);
  exitCleanlyOnSignals();

  console.log(`Starting the emulators${needsPreview ? ' and the browser preview' : ''}`);
  try {
    const [server] = await Promise.all([
      startPreparedBackend(loadData),
      needsPreview && startPreview(),
    ]);
    return await task(server.backend).finally(server.stop);
  } finally {
    await stopAllProcesses();
  }
}
