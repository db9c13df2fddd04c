import { useMutation, useQuery } from '@tanstack/react-query';
import { callOperation } from '../api/operations.js';
import { useApiClient } from '../context/ServicesContext.js';
import { useErrorToast } from './useErrorToast.js';

/** `useQuery` over a server operation. Other options go to `useQuery`. */
export function useOperationQuery({ operation, input, ...options }) {
  const apiClient = useApiClient();
  return useQuery({ queryFn: () => callOperation(apiClient, operation, input), ...options });
}

/** `useMutation` over a server operation. A failure shows a toast unless `onError` is given. */
export function useOperationMutation(operation, options) {
  const apiClient = useApiClient();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (input) => callOperation(apiClient, operation, input),
    onError: showErrorToast,
    ...options,
  });
}
