import { reportFormSchema } from '@hidamari/functions/domain/schemas/report.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, StateView } from '../../../components/index.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useOperationMutation } from '../../../hooks/useOperation.js';
import { recordBlock } from '../blockCache.js';
import { ReportForm } from './ReportForm.js';

const BLANK_REPORT = { reason: null, note: '', shouldBlock: false };

/** With `matchId` the server attaches the chat. `onBlocked` runs when the sheet closes. */
export function ReportSheet({ isOpen, onClose, member, matchId, onBlocked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  // One id per report, so that a retry after a lost response files nothing twice.
  const [reportId, setReportId] = useState(randomUUID);
  const form = useForm({
    resolver: valibotResolver(reportFormSchema),
    defaultValues: BLANK_REPORT,
  });
  const report = useOperationMutation('createReport', {
    onSuccess: (_, { shouldBlock }) => shouldBlock && recordBlock(queryClient, member.id),
    onError: undefined,
  });
  const submitReport = form.handleSubmit((values) =>
    report.mutate({ ...values, reportId, memberId: member.id, matchId }),
  );

  function handleClose() {
    onClose();
    if (!report.isSuccess) return;
    if (report.variables.shouldBlock) onBlocked?.();
    form.reset();
    report.reset();
    setReportId(randomUUID());
  }

  function openSafetyGuide() {
    handleClose();
    navigation.navigate('SafetyGuide');
  }

  const submitFooter = (
    <>
      {report.error && (
        <Notice tone="danger" icon="alert-circle" message={getErrorMessage(report.error)} />
      )}
      {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('errors.offline')} />}
      <Button
        label={t('safety.report.submit')}
        isBusy={report.isPending}
        isDisabled={!isOnline}
        onPress={submitReport}
      />
    </>
  );

  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={handleClose}
      title={t('safety.report.title', { nickname: member.nickname })}
      footer={
        report.isSuccess ? <Button label={t('common.done')} onPress={handleClose} /> : submitFooter
      }
    >
      {report.isSuccess ? (
        <StateView
          art="shield"
          title={t('safety.report.sentTitle')}
          message={t('safety.report.sentMessage')}
        />
      ) : (
        <ReportForm
          control={form.control}
          nickname={member.nickname}
          hasMessageEvidence={Boolean(matchId)}
        />
      )}
      <Notice
        icon="shield-checkmark"
        message={t('safety.report.emergency')}
        actionLabel={t('safety.report.openGuide')}
        onPress={openSafetyGuide}
      />
    </Sheet>
  );
}
