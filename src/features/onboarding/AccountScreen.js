import { signUpSchema } from '@hidamari/functions/domain/schemas/account.js';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { getErrorCode } from '../../api/errorCodes.js';
import { Button, Card, EmailField, ListRow, SubmitFooter } from '../../components/index.js';
import { useSession } from '../../context/SessionContext.js';
import { NewPasswordField } from '../auth/components/NewPasswordField.js';
import { ConsentField } from './components/ConsentField.js';
import { OnboardingScreen } from './components/OnboardingScreen.js';
import { useRegistration } from './hooks/useRegistration.js';
import { useSignUpForm } from './hooks/useSignUpForm.js';

const FIELD_NAMES = ['email', 'password', 'hasAcceptedTerms'];
const ConsentSchema = v.pick(signUpSchema, ['hasAcceptedTerms']);

const FIELD_NAME_BY_ERROR_CODE = {
  emailInUse: 'email',
  emailInvalid: 'email',
  weakPassword: 'password',
};

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { authUser } = useSession();
  const form = useSignUpForm(authUser ? ConsentSchema : signUpSchema, FIELD_NAMES);
  const { mutate, error, isPending, isSuccess, variables } = useRegistration();
  const errorCode = error && getErrorCode(error);
  // The Auth record comes to exist in mid request; the fields stay until that request has failed.
  const isCreatingAuthUser = (isPending || isSuccess) && Boolean(variables.email);

  function showFieldError(failure) {
    const message = getErrorCode(failure);
    const fieldName = FIELD_NAME_BY_ERROR_CODE[message];
    if (fieldName) form.setError(fieldName, { message }, { shouldFocus: true });
  }

  return (
    <OnboardingScreen
      step="basicInfo"
      title={t('onboarding.account.title')}
      subtitle={t('onboarding.account.subtitle')}
      footer={
        <SubmitFooter
          label={t('onboarding.account.submit')}
          error={FIELD_NAME_BY_ERROR_CODE[errorCode] ? null : error}
          isBusy={isPending}
          onSubmit={form.handleSubmit((values) => mutate(values, { onError: showFieldError }))}
        />
      }
    >
      {authUser && !isCreatingAuthUser ? (
        <ListRow
          icon="checkmark-circle"
          title={authUser.email}
          subtitle={t('onboarding.account.credentialsSaved')}
        />
      ) : (
        <Card>
          <EmailField
            control={form.control}
            name="email"
            label={t('auth.email')}
            placeholder={t('auth.emailPlaceholder')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          {errorCode === 'emailInUse' && (
            <Button
              isCompact
              variant="secondary"
              label={t('onboarding.account.signInInstead')}
              onPress={() => navigation.navigate('SignIn', { email: variables.email })}
            />
          )}
          <NewPasswordField
            control={form.control}
            name="password"
            label={t('auth.password')}
            returnKeyType="done"
          />
        </Card>
      )}
      <ConsentField control={form.control} />
    </OnboardingScreen>
  );
}
