import { useMutation, useQueryClient } from '@tanstack/react-query';
import { updateOwnDocument } from '../../../api/ownDocuments.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useMember } from '../../../context/SessionContext.js';
import { queryKeys } from '../../../storage/queryKeys.js';

/** The mutation that writes fields of the member's profile. */
export function useSaveProfile() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const memberId = useMember().id;
  return useMutation({
    mutationFn: (fields) => updateOwnDocument(apiClient, 'profiles', fields),
    onSuccess: (_, fields) => {
      // A transaction has no local snapshot, so the listener reports the write only later.
      queryClient.setQueryData(queryKeys.ownDocument('profiles', memberId), (profile) => ({
        ...profile,
        ...fields,
      }));
      queryClient.resetQueries({ queryKey: queryKeys.memberProfile(memberId) });
    },
  });
}
