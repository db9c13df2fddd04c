import { OperationError } from '../../domain/errors.js';
import { readMemberSources } from '../members/memberSources.js';

/** False once erasure has begun: from then on nothing may be written about the member. */
export function isMemberPresent(user) {
  return Boolean(user) && user.status !== 'deleting';
}

export function assertMemberPresent(user) {
  if (!isMemberPresent(user)) throw new OperationError('notFound', 'member does not exist');
}

export function assertNotCaller({ caller }, memberId) {
  if (memberId !== caller?.uid) return;
  throw new OperationError('permissionDenied', "memberId must not be the moderator's own id");
}

/** Throws `alreadyDecided` if another decision has already changed `fieldName`. */
export function assertUndecided(fieldName, actualValue, expectedValues) {
  if (expectedValues.includes(actualValue)) return;
  throw new OperationError(
    'alreadyDecided',
    `${fieldName} must be one of ${JSON.stringify(expectedValues)}, got '${actualValue}'`,
  );
}

/** Reads the sources of the member whom a moderator is about to change. */
export async function readTargetSources(context, transaction, memberId) {
  assertNotCaller(context, memberId);
  const sources = await readMemberSources(context.firestore, transaction, memberId);
  assertMemberPresent(sources.user);
  return sources;
}
