import { createContext, useCallback, useContext, useMemo } from 'react';
import { signOutUser } from '../api/session.js';
import { useApiClient } from './ServicesContext.js';
import { useAuthScope } from './useAuthScope.js';
import { useMemberDocument } from './useMemberDocument.js';

const SessionContext = createContext(null);

function getSessionStatus(scope, member, isUnreachable) {
  if (!scope) return 'starting';
  if (!scope.authUser) return 'signedOut';
  if (member === undefined) return isUnreachable ? 'memberUnreachable' : 'loadingMember';
  if (member === null) return 'unregistered';
  if (member.status !== 'active') return member.status;
  if (member.role === 'moderator') return 'moderator';
  return member.onboardingStep === 'done' ? 'member' : 'onboarding';
}

// Only a member's cached lists are worth showing before Auth has confirmed the user.
function getConfirmedStatus(scope, member, isUnreachable) {
  const status = getSessionStatus(scope, member, isUnreachable);
  return scope?.isAuthPending && status !== 'member' ? 'starting' : status;
}

export function SessionProvider({ children }) {
  const apiClient = useApiClient();
  const scope = useAuthScope();
  const { member, isUnreachable, reloadMember } = useMemberDocument(scope?.authUser?.uid ?? null);
  const signOut = useCallback(() => signOutUser(apiClient), [apiClient]);

  const session = useMemo(
    () => ({
      status: getConfirmedStatus(scope, member, isUnreachable),
      isAuthPending: Boolean(scope?.isAuthPending),
      authUser: scope?.authUser,
      member,
      memberStorage: scope?.memberStorage,
      signUpStorage: scope?.signUpStorage,
      signOutCount: scope?.signOutCount,
      reloadMember,
      signOut,
    }),
    [scope, member, isUnreachable, reloadMember, signOut],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

/**
 * `status` is starting, signedOut, loadingMember, memberUnreachable, unregistered (an Auth user
 * without a users document), onboarding, member, moderator, suspended, removed or deleting.
 */
export function useSession() {
  return useContext(SessionContext);
}

/** Returns the signed-in member's live users document. */
export function useMember() {
  return useSession().member;
}
