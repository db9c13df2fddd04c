import { communityProposalSchema } from '@hidamari/functions/domain/schemas/community.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useSession } from '../../../context/SessionContext.js';
import { useOperationMutation } from '../../../hooks/useOperation.js';
import { queryKeys } from '../../../storage/queryKeys.js';

const DRAFT_NAME = 'communityProposalDraft';
const BLANK_VALUES = {
  name: '',
  category: null,
  description: '',
  cover: { art: 'sparkling-heart', gradientIndex: 5 },
};

// The draft keeps its proposalId, so that a retry after a restart creates no second proposal.
const draftSchema = v.object({
  proposalId: v.string(),
  values: v.object({
    name: v.string(),
    category: v.nullable(v.string()),
    description: v.string(),
    cover: communityProposalSchema.entries.cover,
  }),
});

/** The proposal form, kept as a draft until it is sent. `suggestedName` fills a blank name. */
export function useProposalForm({ suggestedName = '', onSent }) {
  const { memberStorage } = useSession();
  const queryClient = useQueryClient();
  const [{ proposalId, values: draftValues }] = useState(
    () =>
      memberStorage.read(DRAFT_NAME, draftSchema) ?? {
        proposalId: randomUUID(),
        values: BLANK_VALUES,
      },
  );
  const { control, handleSubmit, subscribe } = useForm({
    resolver: valibotResolver(communityProposalSchema),
    defaultValues: { ...draftValues, name: draftValues.name || suggestedName },
  });
  const mutation = useOperationMutation('createCommunityProposal', {
    // The footer shows the error.
    onError: undefined,
    onSuccess: () => {
      memberStorage.remove(DRAFT_NAME);
      queryClient.invalidateQueries({ queryKey: queryKeys.ownProposals });
    },
  });

  const isEditable = !mutation.isPending && !mutation.isSuccess;
  useEffect(() => {
    if (!isEditable) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => memberStorage.write(DRAFT_NAME, { proposalId, values }),
    });
  }, [subscribe, memberStorage, proposalId, isEditable]);

  return {
    control,
    error: mutation.error,
    isSending: !isEditable,
    sendProposal: handleSubmit((values) =>
      mutation.mutate({ proposalId, ...values }, { onSuccess: onSent }),
    ),
  };
}
