import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../settings.js';
import { assertPortsAvailable } from './preflight.js';

test('names a busy port and its service', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();

  const error = await assertPortsAvailable({ auth: port }, LOOPBACK_HOST).catch((cause) => cause);
  server.close();

  expect(error.message).toContain(`Port ${port} (auth) is not available`);
});
