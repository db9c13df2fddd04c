import { REPORT_REASONS } from '@hidamari/functions/domain/enums.js';
import { MAX_REPORT_NOTE_LENGTH } from '@hidamari/functions/domain/limits.js';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Checkbox,
  Field,
  Notice,
  OptionCard,
  TextField,
} from '../../../components/index.js';

export function ReportForm({ control, nickname, hasMessageEvidence }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="textMuted">{t('safety.report.intro', { nickname })}</AppText>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <Field label={t('safety.report.reason')} errorCode={fieldState.error?.message}>
            {REPORT_REASONS.map((reason) => (
              <OptionCard
                key={reason}
                title={t(`common.reportReasons.${reason}`)}
                isSelected={field.value === reason}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </Field>
        )}
      />
      <TextField
        control={control}
        name="note"
        label={t('safety.report.note')}
        placeholder={t('safety.report.notePlaceholder')}
        lengthLimit={MAX_REPORT_NOTE_LENGTH}
        multiline
      />
      <Controller
        control={control}
        name="shouldBlock"
        render={({ field }) => (
          <Checkbox
            label={t('safety.report.alsoBlock', { nickname })}
            isChecked={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {hasMessageEvidence && <Notice icon="chatbubbles" message={t('safety.report.evidence')} />}
    </>
  );
}
