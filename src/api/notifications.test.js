import { subscribeToNotifications } from './notifications.js';
import { subscribeToQuery } from './snapshots.js';

jest.mock('firebase/firestore');
jest.mock('./snapshots.js', () => ({ subscribeToQuery: jest.fn(() => jest.fn()) }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startInboxListener() {
  const payloads = [];
  const apiClient = { auth: { currentUser: { uid: 'member' } } };
  subscribeToNotifications(apiClient, (payload) => payloads.push(payload));
  return {
    payloads,
    emitInbox: (times) =>
      subscribeToQuery.mock.lastCall[1](times.map((time) => ({ createdAt: time, payload: time }))),
    emitError: () => subscribeToQuery.mock.lastCall[2](new Error('Listener failed')),
  };
}

test('reports only notifications newer than the first snapshot, oldest first', () => {
  const { payloads, emitInbox } = startInboxListener();
  emitInbox([1]);
  emitInbox([3, 2, 1]);
  expect(payloads).toEqual([2, 3]);
});

test('restarts after an error and reports what arrived in the meantime', () => {
  const { payloads, emitInbox, emitError } = startInboxListener();
  emitInbox([1]);
  emitError();
  subscribeToQuery.mockClear();
  jest.runOnlyPendingTimers();
  emitInbox([2, 1]);
  expect(payloads).toEqual([2]);
});
