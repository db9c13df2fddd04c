import { REPORT_REASONS } from '@hidamari/functions/domain/enums.js';
import { MAX_REPORT_NOTE_LENGTH } from '@hidamari/functions/domain/limits.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Notice, OptionCard, TextField } from '../../../components/index.js';

export function ReportForm({ control, nickname, hasMessageEvidence }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <>
      <Notice
        icon="eye-off"
        title={t('safety.report.intro', { nickname })}
        message={hasMessageEvidence && t('safety.report.evidence')}
      />
      {/* Above the options: on a small phone an error below them would be hidden by the footer. */}
      <Field label={t('safety.report.reason')} errorCode={fieldState.error?.message} />
      {REPORT_REASONS.map((reason) => (
        <OptionCard
          key={reason}
          title={t(`common.reportReasons.${reason}`)}
          isSelected={field.value === reason}
          onPress={() => field.onChange(reason)}
        />
      ))}
      <TextField
        control={control}
        name="note"
        label={t('safety.report.note')}
        placeholder={t('safety.report.notePlaceholder')}
        lengthLimit={MAX_REPORT_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
