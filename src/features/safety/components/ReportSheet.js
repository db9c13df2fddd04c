import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Checkbox,
  Notice,
  OfflineNotice,
  Sheet,
  StateView,
  SubmitFooter,
  Tag,
} from '../../../components/index.js';
import { useReport } from '../hooks/useReport.js';
import { ReportForm } from './ReportForm.js';

/** With `matchId` the server attaches the chat. `onBlocked` runs when the sheet closes. */
export function ReportSheet({ isOpen, onClose, member, matchId, onBlocked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useReport({ member, matchId, isVisible: isOpen });
  const { nickname } = member;

  function handleClose() {
    onClose();
    if (report.hasBlocked) onBlocked?.();
    if (report.isSent) report.resetReport();
  }

  function openSafetyGuide() {
    handleClose();
    navigation.navigate('SafetyGuide');
  }

  const footer = report.isSent ? (
    <Button label={t('common.done')} onPress={handleClose} />
  ) : (
    <>
      <Controller
        control={report.control}
        name="shouldBlock"
        render={({ field }) => (
          <Checkbox
            label={t('safety.report.alsoBlock', { nickname })}
            isChecked={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SubmitFooter
        label={t('safety.report.submit')}
        error={report.error}
        isBusy={report.isSending}
        onSubmit={report.submitReport}
      />
    </>
  );

  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={handleClose}
      title={t('safety.report.title', { nickname })}
      header={<OfflineNotice />}
      footer={footer}
    >
      {report.isSent ? (
        <StateView
          art="shield"
          title={t('safety.report.sentTitle')}
          message={t('safety.report.sentMessage')}
        >
          {report.hasBlocked && (
            <Tag
              tone="success"
              icon="checkmark-circle"
              label={t('safety.report.sentBlocked', { nickname })}
            />
          )}
        </StateView>
      ) : (
        <ReportForm
          control={report.control}
          nickname={nickname}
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
