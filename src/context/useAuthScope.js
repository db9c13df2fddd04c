import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { subscribeToAuthUser } from '../api/session.js';
import { openStorage } from '../storage/openStorage.js';
import { startQueryPersistence } from '../storage/queryPersistence.js';
import { useServices } from './ServicesContext.js';

async function openScope(authUser, queryClient) {
  const signUpStorage = await openStorage('signUp');
  if (!authUser) return { authUser, signUpStorage };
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
 */
export function useAuthScope() {
  const { apiClient, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const [scope, setScope] = useState(null);

  useEffect(() => {
    let currentScope = null;
    let signOutCount = 0;
    let transitions = Promise.resolve();

    async function switchScope(authUser) {
      if (currentScope?.authUser) {
        signOutCount += 1;
        setScope(null);
        await eraseScope(currentScope, queryClient);
      }
      currentScope = await openScope(authUser, queryClient);
      setScope({ ...currentScope, signOutCount });
    }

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
