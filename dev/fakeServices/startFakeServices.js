import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { LOOPBACK_HOST } from '../settings.js';
import { createFakeServicesRouter } from './createFakeServicesRouter.js';
import { createSampleImageRouter } from './createSampleImageRouter.js';

export async function startFakeServices({ port, bindAddress = LOOPBACK_HOST, routers = [] }) {
  const app = express();
  app.use(cors(), express.json({ limit: '20mb' }));
  app.use(createFakeServicesRouter(), createSampleImageRouter(), ...routers);
  app.use((error, request, response, next) => {
    if (response.headersSent) return next(error);
    response.status(500).send([error.details?.errorCode, error.message].filter(Boolean).join(': '));
  });

  const server = app.listen(port, bindAddress);
  // Node's default of 5 s closes pooled sockets just as a busy client reuses them.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    port: server.address().port,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
