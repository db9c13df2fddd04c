import { subscribeWithRetry } from './subscribeWithRetry.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startListener() {
  const listeners = [];
  const unsubscribe = subscribeWithRetry((onData, onError) => {
    const listener = { onData, onError, startedAt: Date.now(), stop: jest.fn() };
    listeners.push(listener);
    return listener.stop;
  }, jest.fn());

  function measureRestartDelay() {
    const failedAt = Date.now();
    listeners.at(-1).onError(new Error('Listener failed'));
    jest.runOnlyPendingTimers();
    return listeners.at(-1).startedAt - failedAt;
  }

  return { listeners, unsubscribe, measureRestartDelay };
}

test('doubles the delay after each error, up to 30 s', () => {
  const { measureRestartDelay } = startListener();
  expect(Array.from({ length: 7 }, measureRestartDelay)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('resets the delay once data arrives', () => {
  const { listeners, measureRestartDelay } = startListener();
  measureRestartDelay();
  listeners.at(-1).onData([]);
  expect(measureRestartDelay()).toBe(1000);
});

test('unsubscribing stops the restarted listener', () => {
  const { listeners, unsubscribe, measureRestartDelay } = startListener();
  measureRestartDelay();
  unsubscribe();
  expect(listeners[1].stop).toHaveBeenCalled();
});

test('unsubscribing cancels a scheduled restart', () => {
  const { listeners, unsubscribe } = startListener();
  listeners[0].onError(new Error('Listener failed'));
  unsubscribe();
  jest.runOnlyPendingTimers();
  expect(listeners).toHaveLength(1);
});
