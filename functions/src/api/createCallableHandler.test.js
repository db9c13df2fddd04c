import * as v from 'valibot';

import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { OperationError } from '../../domain/errors.js';
import { createCallableHandler } from './createCallableHandler.js';

const server = setUpTestServer();

function sendRequest(handler, data = { operation: 'testOperation' }) {
  const handleRequest = createCallableHandler({
    loadOperations: () => ({ testOperation: { access: 'signedIn', schema: v.any(), handler } }),
    getDependencies: () => server,
  });
  return handleRequest({ auth: { uid: 'caller', token: {} }, data });
}

test('turns an OperationError into an HttpsError with its errorCode and parameters', async () => {
  const error = new OperationError('likeLimitReached', 'likeCount is 31', { limit: 30 });

  await expect(sendRequest(() => Promise.reject(error))).rejects.toMatchObject({
    code: 'resource-exhausted',
    details: { errorCode: 'likeLimitReached', limit: 30 },
  });
});

test('rethrows an unexpected error, which the platform logs and hides', async () => {
  const error = new TypeError('unexpected');

  await expect(sendRequest(() => Promise.reject(error))).rejects.toBe(error);
});

test('refuses a request without data', async () => {
  await expect(sendRequest(jest.fn(), null)).rejects.toMatchObject({ code: 'not-found' });
});
