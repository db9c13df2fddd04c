import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../locales/formatNumber.js';
import { spacing, typography } from '../theme/index.js';
import { AppText } from './AppText.js';
import { AppTextInput } from './AppTextInput.js';
import { Field } from './Field.js';
import { useInputStyles } from './inputStyles.js';

/**
 * A text input bound to react-hook-form. `lengthLimit` only shows a counter: `maxLength` would
 * interrupt Japanese IME composition, so the schema enforces the limit instead.
 */
export function TextField({
  control,
  name,
  label,
  hint,
  lengthLimit,
  trailing,
  footerAction,
  inputStyle,
  ...inputProps
}) {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text = String(value ?? '');

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  const footer = lengthLimit && (
    <View style={styles.footer}>
      {footerAction}
      <AppText
        variant="caption"
        color={text.length > lengthLimit ? 'danger' : 'textMuted'}
        style={styles.counter}
      >
        {`${formatNumber(text.length)} / ${formatNumber(lengthLimit)}`}
      </AppText>
    </View>
  );

  return (
    <Field label={label} hint={hint} errorCode={error?.message} footer={footer}>
      <View
        style={[inputStyles.frame, isFocused && inputStyles.focused, error && inputStyles.invalid]}
      >
        <AppTextInput
          ref={ref}
          aria-label={label}
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[inputStyles.text, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top', ...typography.body },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  counter: { marginLeft: 'auto' },
});
