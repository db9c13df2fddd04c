import NetInfo from '@react-native-community/netinfo';
import { setAppState } from '../../../test/support/app/mocks/appState.js';
import { subscribeToConnectivity } from './subscribeToConnectivity.js';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  const unsubscribe = subscribeToConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  unsubscribe();

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('checks the connection again on returning to the foreground', () => {
  const unsubscribe = subscribeToConnectivity(jest.fn());

  setAppState('background');
  setAppState('active');
  unsubscribe();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test("turns off the library's requests to its reachability URL", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
