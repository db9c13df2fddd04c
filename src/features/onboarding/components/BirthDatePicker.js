import { computeAgeInJst } from '@hidamari/functions/domain/age.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText, Button, Sheet } from '../../../components/index.js';
import { useDeviceModules } from '../../../context/ServicesContext.js';
import { useTheme } from '../../../theme/index.js';
import {
  convertToBirthDate,
  convertToPickerDate,
  createInitialPickerDate,
  createPickerRange,
} from '../pickerDates.js';

const PICKER_LOCALE_BY_LANGUAGE = { ja: 'ja-JP', en: 'en-GB' };

function DateSpinner({ date, ...pickerProps }) {
  const { DateTimePicker } = useDeviceModules();
  const [range] = useState(() => createPickerRange(new Date()));
  return <DateTimePicker mode="date" display="spinner" value={date} {...range} {...pickerProps} />;
}

function usePickerDate(birthDate) {
  return useState(() =>
    birthDate ? convertToPickerDate(birthDate) : createInitialPickerDate(new Date()),
  );
}

// Android shows its dialog on mount, and again whenever `value` or a callback changes.
function AndroidDateDialog({ birthDate, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [date] = usePickerDate(birthDate);
  const handleValueChange = useCallback(
    (_, pickedDate) => onConfirm(convertToBirthDate(pickedDate)),
    [onConfirm],
  );
  return (
    <DateSpinner
      date={date}
      positiveButton={{ label: t('common.done') }}
      negativeButton={{ label: t('common.cancel') }}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}

// iOS draws bare wheels that report every turn, so the date counts only once Done is pressed.
function DateWheels({ birthDate, onConfirm }) {
  const { t, i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const [date, setDate] = usePickerDate(birthDate);
  const age = Math.max(0, computeAgeInJst(convertToBirthDate(date), new Date()));
  return (
    <>
      <DateSpinner
        date={date}
        locale={PICKER_LOCALE_BY_LANGUAGE[i18n.language]}
        themeVariant={colorScheme}
        onValueChange={(_, pickedDate) => setDate(pickedDate)}
        style={styles.wheels}
      />
      <AppText variant="bodyStrong" color="textMuted" isCentered aria-live="polite">
        {t('onboarding.basicInfo.age', { age })}
      </AppText>
      <Button label={t('common.done')} onPress={() => onConfirm(convertToBirthDate(date))} />
    </>
  );
}

/** `onConfirm` receives `YYYY-MM-DD`. It and `onClose` must keep their identity across renders. */
export function BirthDatePicker({ isOpen, birthDate, onConfirm, onClose }) {
  const { t } = useTranslation();
  if (Platform.OS === 'android') {
    return (
      isOpen && <AndroidDateDialog birthDate={birthDate} onConfirm={onConfirm} onClose={onClose} />
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('onboarding.basicInfo.birthDate')}
      isContentDraggable={false}
    >
      <DateWheels birthDate={birthDate} onConfirm={onConfirm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
