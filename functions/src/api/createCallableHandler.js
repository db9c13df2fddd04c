import { HttpsError } from 'firebase-functions/v2/https';

import { OperationError, STATUS_BY_ERROR_CODE } from '../../domain/errors.js';
import { runOperation } from './runOperation.js';

/** Adapts the guard to the callable protocol. Unexpected errors reach the app as `internal`. */
export function createCallableHandler({ loadOperations, getDependencies }) {
  return async ({ auth, data }) => {
    try {
      return await runOperation({
        operations: await loadOperations(),
        dependencies: getDependencies(),
        authData: auth,
        operation: data?.operation,
        input: data?.input,
        now: new Date(),
      });
    } catch (error) {
      if (!(error instanceof OperationError)) throw error;
      const { errorCode, message, details } = error;
      throw new HttpsError(STATUS_BY_ERROR_CODE[errorCode], message, { ...details, errorCode });
    }
  };
}
