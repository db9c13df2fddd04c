import { createContext, useCallback, useContext, useMemo } from 'react';
import { signOutUser } from '../api/session.js';
import { subscribeToDocument } from '../api/snapshots.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { queryKeys } from '../storage/queryKeys.js';
import { useApiClient } from './ServicesContext.js';
import { useAuthScope } from './useAuthScope.js';

const SessionContext = createContext(null);

function getSessionStatus(scope, member) {
  if (!scope) return 'starting';
  if (!scope.authUser) return 'signedOut';
  if (member === undefined) return 'loadingMember';
  if (member === null) return 'unregistered';
  if (member.status !== 'active') return member.status;
  if (member.role === 'moderator') return 'moderator';
  return member.onboardingStep === 'done' ? 'member' : 'onboarding';
}

export function SessionProvider({ children }) {
  const apiClient = useApiClient();
  const scope = useAuthScope();
  const memberId = scope?.authUser?.uid ?? null;
  const { data: member } = useLiveQuery({
    queryKey: queryKeys.ownDocument('users', memberId),
    subscribe: (onData, onError) =>
      subscribeToDocument(apiClient, `users/${memberId}`, onData, onError),
    isEnabled: memberId !== null,
  });
  const signOut = useCallback(() => signOutUser(apiClient), [apiClient]);

  const session = useMemo(
    () => ({
      status: getSessionStatus(scope, member),
      authUser: scope?.authUser,
      member,
      memberStorage: scope?.memberStorage,
      signUpStorage: scope?.signUpStorage,
      signOut,
    }),
    [scope, member, signOut],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

/**
 * `status` is starting, signedOut, loadingMember, unregistered (an Auth user without a users
 * document), onboarding, member, moderator, suspended, removed or deleting.
 */
export function useSession() {
  return useContext(SessionContext);
}

/** Returns the signed-in member's live users document. */
export function useMember() {
  return useSession().member;
}
