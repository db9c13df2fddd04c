import { EventEmitter } from 'node:events';
import express from 'express';
import { DEFAULT_FAKE_STATE } from '../fakeState.js';
import { createInMemoryMediaStore } from '../mediaStore.fake.js';
import { createInMemoryPushService } from '../push.fake.js';

const LONG_POLL_TIMEOUT_MS = 20_000;

/** The fakes' shared memory: each emulated function has its own process, so none can hold it. */
export function createFakeServicesRouter() {
  const mediaStore = createInMemoryMediaStore();
  const pushService = createInMemoryPushService();
  const purchasesByUserId = new Map();
  const overridesByUserId = new Map();
  const sharedState = { ...DEFAULT_FAKE_STATE };
  const changeEmitter = new EventEmitter().setMaxListeners(0);
  let stateVersion = 0;

  const getState = (userId) => ({ ...sharedState, ...overridesByUserId.get(userId) });
  const listMemberPushes = (userId) => (userId ? pushService.listSent(userId) : []);
  const createCursor = (userId) => `${stateVersion}-${listMemberPushes(userId).length}`;
  const router = express.Router();

  router.get('/media', (request, response) => response.json(mediaStore.listKeys()));

  router
    .route('/media/*segments')
    .all((request, response, next) => {
      response.locals.key = request.params.segments.join('/');
      next();
    })
    .put(express.raw({ type: 'image/jpeg', limit: '20mb' }), async (request, response) => {
      const [, ownerId] = request.params.segments;
      if (getState(ownerId).shouldFailUploads) {
        return response.status(503).send('Upload failed on command');
      }
      await mediaStore.upload(response.locals.key, request.body);
      response.sendStatus(204);
    })
    .get((request, response) => {
      const buffer = mediaStore.read(response.locals.key);
      if (!buffer) return response.sendStatus(404);
      const isIdImage = response.locals.key.startsWith('id/');
      response.set('Cache-Control', isIdImage ? 'no-store' : 'private, no-cache');
      response.type('jpeg').send(buffer);
    })
    .delete(async (request, response) => {
      await mediaStore.remove(response.locals.key);
      response.sendStatus(204);
    });

  router
    .route('/pushes')
    .get((request, response) => response.json(pushService.listSent(request.query.userId)))
    .post(async (request, response) => {
      await pushService.send(request.body.userId, request.body.payload);
      changeEmitter.emit('change');
      response.sendStatus(204);
    });

  router
    .route('/purchases/:userId')
    .get((request, response) => response.json(purchasesByUserId.get(request.params.userId) ?? []))
    .post((request, response) => {
      const { userId } = request.params;
      purchasesByUserId.set(userId, [...(purchasesByUserId.get(userId) ?? []), request.body]);
      response.sendStatus(204);
    });

  router
    .route('/state')
    .get((request, response) => response.json(getState(request.query.userId)))
    .post((request, response) => {
      const { changes, userId } = request.body;
      const unknownKey = Object.keys(changes).find((key) => !(key in DEFAULT_FAKE_STATE));
      if (unknownKey) return response.status(400).send(`Unknown fake state key ${unknownKey}`);
      if (userId) overridesByUserId.set(userId, { ...overridesByUserId.get(userId), ...changes });
      else Object.assign(sharedState, changes);
      stateVersion += 1;
      changeEmitter.emit('change');
      response.sendStatus(204);
    });

  // Responds once the member's cursor differs from the given one. A first poll replays no pushes.
  router.get('/events', (request, response) => {
    const { userId, cursor } = request.query;
    const timer = setTimeout(sendEvent, LONG_POLL_TIMEOUT_MS);

    function removeListeners() {
      clearTimeout(timer);
      changeEmitter.off('change', sendEventIfChanged);
    }
    function sendEvent() {
      removeListeners();
      const pushes = cursor ? listMemberPushes(userId).slice(Number(cursor.split('-')[1])) : [];
      response.set('Cache-Control', 'no-store');
      response.json({ cursor: createCursor(userId), state: getState(userId), pushes });
    }
    function sendEventIfChanged() {
      if (createCursor(userId) !== cursor) sendEvent();
    }

    response.on('close', removeListeners);
    changeEmitter.on('change', sendEventIfChanged);
    sendEventIfChanged();
  });

  // While the app is offline its Firebase requests are redirected here and get a network error.
  router.all('/unreachable', (request) => request.socket.destroy());

  return router;
}
