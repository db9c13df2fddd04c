import { fileURLToPath } from 'node:url';
import express from 'express';
import { listEmailLinks } from '../backend/emulatorApi.js';
import { TEST_LOGINS } from '../seed/logins.js';
import { createControlActions } from './controlActions.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));

export function createControlRouter(backend) {
  const { auth, ports } = backend;
  const actions = createControlActions(backend);
  const router = express.Router().use(express.static(PUBLIC_DIRECTORY));

  router.get('/control/overview', async (request, response) => {
    const [{ users }, emailLinks] = await Promise.all([auth.listUsers(), listEmailLinks(ports)]);
    response.json({
      previewPort: ports.preview,
      logins: Object.values(TEST_LOGINS),
      emailsByUserId: Object.fromEntries(users.map(({ uid, email }) => [uid, email])),
      emailLinks,
    });
  });

  router.post('/control/actions/:name', async (request, response) => {
    const { name } = request.params;
    if (!Object.hasOwn(actions, name)) return response.sendStatus(404);
    response.send(await actions[name](request.body));
  });

  return router;
}
