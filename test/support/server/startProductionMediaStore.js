import { once } from 'node:events';
import { createServer } from 'node:http';

import { createFirestoreMediaStore } from '../../../functions/src/media/firestoreMediaStore.js';
import { serveMedia } from '../../../functions/src/media/serveMedia.js';

/** The production MediaStore on the test server's database, with `serveMedia` on a loopback port. */
export async function startProductionMediaStore(server) {
  const httpServer = createServer((request, response) =>
    serveMedia(server.createContext(), request, response),
  ).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const { firestore, appSecret, getNow } = server;
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}/serveMedia`;
  return {
    mediaStore: createFirestoreMediaStore({ firestore, appSecret, baseUrl, getNow }),
    stop: () => httpServer.close().closeAllConnections(),
  };
}
