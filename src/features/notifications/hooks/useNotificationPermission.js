import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../context/ServicesContext.js';
import { queryKeys } from '../../../storage/queryKeys.js';

/**
 * Returns 'granted', 'denied', or undefined until the member has been asked. The system prompts
 * only once; later calls to `register` report the choice, which can change in the system settings.
 */
export function useNotificationPermission({ shouldRequest }) {
  const { pushService } = useServices();
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => pushService.register(),
    enabled: (query) => shouldRequest || query.state.data !== undefined,
    staleTime: 0,
    networkMode: 'always',
  }).data;
}
