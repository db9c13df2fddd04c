import { signInUser } from './auth.js';
import { getErrorCode } from './errorCodes.js';

jest.mock('firebase/auth', () => ({ signInWithEmailAndPassword: () => new Promise(() => {}) }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('fails a sign-in with the errorCode timeout after 15 s without a response', async () => {
  const handleError = jest.fn(getErrorCode);
  signInUser({}, { email: 'aoi@example.com', password: 'sunny-porch-42' }).catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveReturnedWith('timeout');
});
