import { StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { useInputStyles } from './inputStyles.js';
import { Touchable } from './Touchable.js';

/** A field that shows its value as text and opens a picker. Other props go to Field. */
export function SelectField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  accessibilityLabel,
  onPress,
  ...fieldProps
}) {
  const inputStyles = useInputStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        label={accessibilityLabel ?? fieldProps.label}
        aria-valuetext={valueText || placeholder}

        onPress={onPress}
        style={[inputStyles.frame, styles.select, fieldProps.errorCode && inputStyles.invalid]}
      >
        <AppText variant="bodyLarge" color={valueText ? 'text' : 'textMuted'} style={styles.value}>
          {valueText || placeholder}
        </AppText>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  select: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.sm },
  value: { flex: 1 },
});
