import { isIdentityLocked } from '@hidamari/functions/domain/profile.js';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { callUploadOperation } from '../../../api/operations.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useMember } from '../../../context/SessionContext.js';

/** Uploads the ID images. Every attempt has the same id, so a retry stores no second submission. */
export function useIdSubmission(documentType) {
  const apiClient = useApiClient();
  const member = useMember();
  const [submissionId] = useState(randomUUID);
  const mutation = useMutation({
    mutationFn: (images) =>
      callUploadOperation(apiClient, 'submitIdDocuments', {
        submissionId,
        documentType,
        ...images,
      }),
    gcTime: 0,
  });
  // The users document also reveals an upload whose response was lost.
  return { mutation, isSubmitted: mutation.isSuccess || isIdentityLocked(member) };
}
