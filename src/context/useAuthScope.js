import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { subscribeToAuthUser } from '../api/session.js';
import { openStorage } from '../storage/openStorage.js';
import { startQueryPersistence } from '../storage/queryPersistence.js';
import { useServices } from './ServicesContext.js';

const AuthUserSchema = v.object({ uid: v.string(), email: v.string() });

async function readLastAuthUser() {
  return (await openStorage('session')).read('authUser', AuthUserSchema);
}

async function saveLastAuthUser(authUser) {
  const storage = await openStorage('session');
  await (authUser ? storage.write('authUser', authUser) : storage.destroy());
}

async function openScope(authUser, queryClient) {
  const signUpStorage = await openStorage('signUp');
  if (!authUser) {
    // An unreadable session leaves no sign-out to erase its data. This scope covers every member.
    await (await openStorage('member')).destroy();
    return { authUser, signUpStorage };
  }
  const memberStorage = await openStorage(`member:${authUser.uid}`);
  queryClient.clear();
  const stopPersistence = await startQueryPersistence(queryClient, memberStorage);
  return { authUser, signUpStorage, memberStorage, stopPersistence };
}

async function eraseScope(scope, queryClient) {
  scope.stopPersistence();
  queryClient.clear();
  await Promise.all([
    scope.memberStorage.destroy(),
    scope.signUpStorage.destroy(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

/**
 * Returns the Auth user with their storage and restored query cache, or null during start-up.
 * Whenever a user is signed out, for any reason, their data is erased from the phone.
 *
 * Auth reports a stored user only after a server response, which can take a minute. Until then
 * this returns the last user's scope with `isAuthPending`, so that their cached lists can show.
 */
export function useAuthScope() {
  const { apiClient, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const [scope, setScope] = useState(null);

  useEffect(() => {
    let currentScope = null;
    let signOutCount = 0;

    async function openLastScope() {
      const authUser = await readLastAuthUser();
      if (!authUser) return;
      currentScope = await openScope(authUser, queryClient);
      setScope({ ...currentScope, signOutCount, isAuthPending: true });
    }

    async function switchScope(authUser) {
      if (authUser && authUser.uid === currentScope?.authUser?.uid) {
        setScope({ ...currentScope, authUser, signOutCount });
        return;
      }
      if (currentScope?.authUser) {
        signOutCount += 1;
        setScope(null);
        await eraseScope(currentScope, queryClient);
      }
      await saveLastAuthUser(authUser);
      currentScope = await openScope(authUser, queryClient);
      setScope({ ...currentScope, signOutCount });
    }

    let transitions = openLastScope().catch(crashReporter.captureException);
    const unsubscribe = subscribeToAuthUser(apiClient, (authUser) => {
      // Chained, so that one user's data is erased before the next user's is opened.
      transitions = transitions
        .then(() => switchScope(authUser))
        .catch(crashReporter.captureException);
    });
    return () => {
      unsubscribe();
      transitions.then(() => currentScope?.stopPersistence?.());
    };
  }, [apiClient, crashReporter, queryClient]);

  return scope;
}
