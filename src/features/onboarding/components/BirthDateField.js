import { computeAgeInJst } from '@hidamari/functions/domain/age.js';
import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { BirthDatePicker } from './BirthDatePicker.js';

export function BirthDateField({ form }) {
  const { t } = useTranslation();
  const { formatBirthDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, setValue } = form;
  const {
    field: { ref, value: birthDate },
    fieldState: { error },
  } = useController({ control, name: 'birthDate' });

  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const confirmBirthDate = useCallback(
    (pickedBirthDate) => {
      setIsPickerOpen(false);
      setValue('birthDate', pickedBirthDate, { shouldDirty: true, shouldValidate: true });
    },
    [setValue],
  );

  const hint = birthDate
    ? t('onboarding.basicInfo.ageConfirmation', { age: computeAgeInJst(birthDate, new Date()) })
    : undefined;

  return (
    <>
      <SelectField
        ref={ref}
        label={t('onboarding.basicInfo.birthDate')}
        icon="calendar-outline"
        placeholder={t('onboarding.basicInfo.choose')}
        valueText={birthDate && formatBirthDate(birthDate)}
        hint={hint}
        errorCode={error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <BirthDatePicker
        isOpen={isPickerOpen}
        birthDate={birthDate}
        onConfirm={confirmBirthDate}
        onClose={closePicker}
      />
    </>
  );
}
