import { eligibilitySchema } from '@hidamari/functions/domain/schemas/basicInfo.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Checkbox, Field, Notice } from '../../components/index.js';
import { useSession } from '../../context/SessionContext.js';
import { createThemedStyles, radii, shadows, spacing } from '../../theme/index.js';
import { EligibilityField } from './components/EligibilityField.js';
import { OnboardingScreen } from './components/OnboardingScreen.js';
import { useSignUpForm } from './hooks/useSignUpForm.js';

const FIELD_NAMES = ['eligibility', 'acceptsChildren'];

function AcceptsChildrenField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'acceptsChildren' });
  return (
    <Field ref={ref} style={styles.field}>
      <Checkbox
        label={t('onboarding.eligibility.acceptsChildren')}
        isChecked={value}
        onChange={onChange}
        style={styles.checkbox}
      />
      {error && (
        <View role="alert" accessible aria-live="polite">
          <Notice
            tone="warning"
            icon="heart-circle"
            title={t(`validation.${error.message}`)}
            message={t('onboarding.eligibility.refusal')}
          />
        </View>
      )}
    </Field>
  );
}

export function EligibilityScreen({ navigation }) {
  const { t } = useTranslation();
  const { authUser } = useSession();
  const { control, handleSubmit } = useSignUpForm(eligibilitySchema, FIELD_NAMES);
  const submitForm = handleSubmit(() => navigation.navigate('BasicInfo'));
  return (
    <OnboardingScreen
      step="eligibility"
      title={t('onboarding.eligibility.title')}
      subtitle={t('onboarding.eligibility.subtitle')}
      footer={<Button label={t('common.continue')} onPress={submitForm} />}
    >
      {authUser && (
        <Notice
          icon="person-circle"
          message={t('onboarding.eligibility.unfinished', { email: authUser.email })}
        />
      )}
      <EligibilityField control={control} />
      <AcceptsChildrenField control={control} />
    </OnboardingScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.md, marginTop: spacing.md },
  checkbox: {
    padding: 14,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
}));
