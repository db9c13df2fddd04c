import { MIN_PASSWORD_LENGTH } from '@hidamari/functions/domain/limits.js';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PasswordField } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';

function LengthFeedback({ length }) {
  const { t } = useTranslation();
  const missingCount = MIN_PASSWORD_LENGTH - length;
  const isLongEnough = missingCount <= 0;
  const color = isLongEnough ? 'success' : 'textMuted';

  function getMessage() {
    if (length === 0) return t('auth.passwordRule');
    if (isLongEnough) return t('auth.passwordLongEnough');
    return t('auth.passwordMissing', { count: missingCount });
  }

  return (
    <View style={styles.feedback}>
      <Icon name={isLongEnough ? 'checkmark-circle' : 'ellipse-outline'} size={17} color={color} />
      <AppText variant="caption" color={color} aria-live="polite" style={styles.message}>
        {getMessage()}
      </AppText>
    </View>
  );
}

/** A PasswordField that counts down to the minimum length while the member types. */
export function NewPasswordField({ control, name, ...fieldProps }) {
  const password = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  return (
    <View style={styles.field}>
      <PasswordField
        isNewPassword
        control={control}
        name={name}
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        {...fieldProps}
      />
      {!errors[name] && <LengthFeedback length={password.length} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  feedback: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
