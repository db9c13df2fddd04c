import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, Field } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';

/** An optional single choice among `[{ value, label }]`. Pressing the selected chip clears it. */
export function ChoiceField({ control, name, options }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const label = t(`profile.fields.${name}`);
  return (
    <Field label={label} style={styles.field}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === field.value;
          return (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              icon={isSelected ? 'checkmark' : undefined}
              isSelected={isSelected}
              accessibilityHint={isSelected ? t('profile.edit.clearChoiceHint') : undefined}
              onPress={() => field.onChange(isSelected ? null : option.value)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
