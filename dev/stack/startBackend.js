import { connectBackend } from '../backend/connectBackend.js';
import { createFactoryRouter } from '../backend/createFactoryRouter.js';
import { enableEmailPrivacy } from '../backend/emulatorApi.js';
import { createControlRouter } from '../control/createControlRouter.js';
import { startFakeServices } from '../fakeServices/startFakeServices.js';
import { getPorts } from '../ports.js';
import { LOOPBACK_HOST } from '../settings.js';
import { getBindAddress } from './preflight.js';
import { startEmulators } from './startEmulators.js';

/** Starts the emulators and the fake services server with its control page. Seeds nothing. */
export async function startBackend({ host = LOOPBACK_HOST, ports = getPorts() } = {}) {
  const bindAddress = getBindAddress(host);
  const emulators = await startEmulators({ host, bindAddress, ports });
  await enableEmailPrivacy(ports);

  const backend = connectBackend({ host, ports });
  const fakeServices = await startFakeServices({
    port: ports.fakeServices,
    bindAddress,
    routers: [createFactoryRouter(backend), createControlRouter(backend)],
  });

  return {
    backend,
    crashed: emulators.crashed,
    async stop() {
      await backend.close();
      await Promise.all([fakeServices.stop(), emulators.stop()]);
    },
  };
}
