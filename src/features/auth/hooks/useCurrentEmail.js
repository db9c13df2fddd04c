import { useQuery } from '@tanstack/react-query';
import { fetchCurrentEmail } from '../../../api/auth.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useSession } from '../../../context/SessionContext.js';
import { queryKeys } from '../../../storage/queryKeys.js';

/** The signed-in address, read again on mount and whenever the app returns to the foreground. */
export function useCurrentEmail() {
  const apiClient = useApiClient();
  const { authUser, isAuthPending } = useSession();
  const { data: email } = useQuery({
    queryKey: queryKeys.ownEmail,
    queryFn: () => fetchCurrentEmail(apiClient),
    staleTime: 0,
    enabled: !isAuthPending,
  });
  return email ?? authUser.email;
}
