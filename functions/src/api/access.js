import { OperationError } from '../../domain/errors.js';

function assertNotRemoved({ user }) {
  if (user?.status === 'removed') {
    throw new OperationError('accountUnavailable', "caller's status is 'removed'");
  }
}

function assertRegistered(caller) {
  assertNotRemoved(caller);
  if (!caller.user) throw new OperationError('registrationRequired', 'caller has no user document');
}

/** Handlers call this again on the user document that their transaction has read. */
export function assertActive(caller) {
  assertRegistered(caller);
  const { status } = caller.user;
  if (status === 'active') return;
  const errorCode = status === 'suspended' ? 'accountSuspended' : 'accountUnavailable';
  throw new OperationError(errorCode, `caller's status must be 'active', got '${status}'`);
}

export function assertVerified(caller) {
  assertActive(caller);
  const { idStatus } = caller.user;
  if (idStatus === 'approved') return;
  throw new OperationError(
    'idVerificationRequired',
    `caller's idStatus must be 'approved', got '${idStatus}'`,
  );
}

// A token keeps its claims for up to an hour, so the user document must agree.
function assertModerator(caller) {
  assertActive(caller);
  if (caller.token.role === 'moderator' && caller.user.role === 'moderator') return;
  throw new OperationError('permissionDenied', "caller's claim and role must be 'moderator'");
}

/** The values of an operation's `access`, from the widest to the narrowest. */
export const ACCESS_CHECKS = {
  signedIn: assertNotRemoved,
  registered: assertRegistered,
  member: assertActive,
  verified: assertVerified,
  moderator: assertModerator,
};
