import { OperationError } from '../../domain/errors.js';
import { ACCESS_CHECKS } from './access.js';
import { parseInput } from './parseInput.js';
import { consumeRateLimit } from './rateLimits.js';
import { recordActivity } from './recordActivity.js';

/**
 * The guard of every call. An entry of `operations` is `{ access, schema, rateLimit?, handler }`:
 * `access` is a key of ACCESS_CHECKS, `schema` is a valibot schema or a function from `now` to
 * one, and `rateLimit` names a limit of rateLimits.js.
 */
export async function runOperation({ operations, dependencies, authData, operation, input, now }) {
  if (!authData) throw new OperationError('signInRequired', 'request has no ID token');
  if (typeof operation !== 'string' || !Object.hasOwn(operations, operation)) {
    throw new OperationError('notFound', 'operation is not in the operation table');
  }
  const { access, schema, rateLimit, handler } = operations[operation];

  const { uid, token } = authData;
  const userSnapshot = await dependencies.firestore.collection('users').doc(uid).get();
  const caller = { uid, email: token.email, token, user: userSnapshot.data() ?? null };
  ACCESS_CHECKS[access](caller);

  const parsedInput = parseInput(typeof schema === 'function' ? schema(now) : schema, input ?? {});
  const context = { ...dependencies, now, caller };
  await Promise.all([
    rateLimit && consumeRateLimit(context, uid, rateLimit),
    recordActivity(context),
  ]);
  return (await handler(context, parsedInput)) ?? {};
}
