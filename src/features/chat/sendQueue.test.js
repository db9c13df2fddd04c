import * as v from 'valibot';
import { createSendQueue } from './sendQueue.js';

const NETWORK_ERROR = { code: 'unavailable' };

function createMemoryStorage(initialValue) {
  let json = JSON.stringify(initialValue ?? null);
  return {
    read: (_, schema) => {
      const result = v.safeParse(schema, JSON.parse(json));
      return result.success ? result.output : undefined;
    },
    write: (_, value) => {
      json = JSON.stringify(value);
    },
  };
}

/** Each call to `sendMessage` stays pending until the test settles it through `attempts`. */
function createTestQueue(storage = createMemoryStorage()) {
  const attempts = [];
  const queue = createSendQueue({
    storage,
    sendMessage: ({ id }) =>
      new Promise((resolve, reject) => attempts.push({ id, resolve, reject })),
  });
  return {
    queue,
    storage,
    enqueue: (id, matchId = 'match') => queue.enqueueMessage({ id, matchId, body: `Body ${id}` }),
    listAttemptIds: () => attempts.map(({ id }) => id),
    listStatuses: () => queue.getEntries().map(({ id, status }) => `${id}:${status}`),
    async settleAttempt(error) {
      const { resolve, reject } = attempts.at(-1);
      if (error) reject(error);
      else resolve();
      await new Promise(setImmediate);
    },
  };
}

test('lists a message as sending before the write settles', () => {
  const { enqueue, listStatuses } = createTestQueue();
  enqueue('a');
  expect(listStatuses()).toEqual(['a:sending']);
});

test('sends one message at a time, in order', async () => {
  const { enqueue, listAttemptIds, settleAttempt } = createTestQueue();
  ['a', 'b', 'c'].forEach((id) => enqueue(id));
  expect(listAttemptIds()).toEqual(['a']);
  await settleAttempt();
  await settleAttempt();
  expect(listAttemptIds()).toEqual(['a', 'b', 'c']);
});

test('fails the later messages of the same chat, and still sends those of other chats', async () => {
  const { enqueue, listStatuses, settleAttempt } = createTestQueue();
  enqueue('a');
  enqueue('b');
  enqueue('c', 'otherMatch');
  await settleAttempt(NETWORK_ERROR);
  await settleAttempt();
  expect(listStatuses()).toEqual(['a:failed', 'b:failed', 'c:sent']);
});

test('records why a message failed', async () => {
  const { queue, enqueue, settleAttempt } = createTestQueue();
  enqueue('a');
  await settleAttempt({ code: 'permission-denied' });
  expect(queue.getEntries()).toMatchObject([{ errorCode: 'permissionDenied' }]);
});

test('does not send a failed message along with a new one', async () => {
  const { enqueue, listAttemptIds, settleAttempt } = createTestQueue();
  enqueue('a');
  await settleAttempt(NETWORK_ERROR);
  enqueue('b');
  await settleAttempt();
  expect(listAttemptIds()).toEqual(['a', 'b']);
});

test('retries with the same id, once for two taps', async () => {
  const { queue, enqueue, listAttemptIds, listStatuses, settleAttempt } = createTestQueue();
  enqueue('a');
  await settleAttempt(NETWORK_ERROR);
  queue.retryMessage('a');
  queue.retryMessage('a');
  await settleAttempt();
  expect(listAttemptIds()).toEqual(['a', 'a']);
  expect(listStatuses()).toEqual(['a:sent']);
});

test('drops a failed message when the listener shows that it committed', async () => {
  const { queue, enqueue, listStatuses, settleAttempt } = createTestQueue();
  enqueue('a');
  await settleAttempt({ name: 'TimeoutError' });
  queue.confirmMessages('match', [{ id: 'a' }]);
  expect(listStatuses()).toEqual([]);
});

test('continues after a lost response for a message that the listener has confirmed', async () => {
  const { queue, enqueue, listStatuses, settleAttempt } = createTestQueue();
  enqueue('a');
  enqueue('b');
  queue.confirmMessages('match', [{ id: 'a' }]);
  await settleAttempt(NETWORK_ERROR);
  expect(listStatuses()).toEqual(['b:sending']);
});

test('drops a sent message, but not a failed one, that is older than the newest page', async () => {
  const { queue, enqueue, listStatuses, settleAttempt } = createTestQueue();
  enqueue('a');
  enqueue('b');
  await settleAttempt();
  await settleAttempt(NETWORK_ERROR);
  const sentAt = Date.now() + 1000;
  queue.confirmMessages(
    'match',
    Array.from({ length: 30 }, (_, index) => ({ id: `later${index}`, sentAt })),
  );
  expect(listStatuses()).toEqual(['b:failed']);
});

test('deletes a failed message, but not one that is being sent', async () => {
  const { queue, enqueue, listStatuses, settleAttempt } = createTestQueue();
  enqueue('a');
  await settleAttempt(NETWORK_ERROR);
  enqueue('b');
  queue.deleteMessage('a');
  queue.deleteMessage('b');
  expect(listStatuses()).toEqual(['b:sending']);
});

test('restores interrupted messages after a restart as failed, in order, and sends none', () => {
  const { enqueue, storage } = createTestQueue();
  enqueue('a');
  enqueue('b');
  const restarted = createTestQueue(storage);
  expect(restarted.listStatuses()).toEqual(['a:failed', 'b:failed']);
  expect(restarted.listAttemptIds()).toEqual([]);
});

test('starts no further write after stopSending', async () => {
  const { queue, enqueue, listAttemptIds, settleAttempt } = createTestQueue();
  enqueue('a');
  enqueue('b');
  queue.stopSending();
  await settleAttempt();
  expect(listAttemptIds()).toEqual(['a']);
});

test('starts empty when the stored queue is corrupt', () => {
  expect(createTestQueue(createMemoryStorage([{ id: 1 }])).listStatuses()).toEqual([]);
});
