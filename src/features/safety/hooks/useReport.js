import { reportFormSchema } from '@hidamari/functions/domain/schemas/report.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useToast } from '../../../context/ToastContext.js';
import { useErrorToast } from '../../../hooks/useErrorToast.js';
import { useOperationMutation } from '../../../hooks/useOperation.js';
import { recordBlock } from '../blockCache.js';

const BLANK_REPORT = { reason: null, note: '', shouldBlock: false };

/** The report form and its request. An outcome that arrives while `isVisible` is false is a toast. */
export function useReport({ member, matchId, isVisible }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  // One id per report, so that a retry after a lost response files nothing twice.
  const [reportId, setReportId] = useState(randomUUID);
  const form = useForm({
    resolver: valibotResolver(reportFormSchema),
    defaultValues: BLANK_REPORT,
  });
  const mutation = useOperationMutation('createReport', {
    onSuccess: (_, { shouldBlock }) => {
      if (shouldBlock) recordBlock(queryClient, member);
      if (!isVisible) showToast(t('safety.report.sentTitle'));
    },
    onError: (error) => {
      if (!isVisible) showErrorToast(error);
    },
  });

  const submitReport = form.handleSubmit((values) => {
    Keyboard.dismiss();
    mutation.mutate({ ...values, reportId, memberId: member.id, matchId });
  });

  function resetReport() {
    form.reset();
    mutation.reset();
    setReportId(randomUUID());
  }

  return {
    control: form.control,
    error: mutation.error,
    isSending: mutation.isPending,
    isSent: mutation.isSuccess,
    hasBlocked: mutation.isSuccess && mutation.variables.shouldBlock,
    submitReport,
    resetReport,
  };
}
