import { signInSchema } from '@hidamari/functions/domain/schemas/account.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { signInUser } from '../../api/auth.js';
import { getErrorCode } from '../../api/errorCodes.js';
import {
  Button,
  Card,
  EmailField,
  ListRow,
  PageTitle,
  PasswordField,
  Screen,
  ScreenHeader,
  SubmitFooter,
} from '../../components/index.js';
import { useApiClient } from '../../context/ServicesContext.js';
import { useSignUpDraft } from '../onboarding/SignUpDraftContext.js';
import { HelpButton } from '../settings/components/HelpButton.js';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { updateDraft } = useSignUpDraft();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: valibotResolver(signInSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const { mutate, error, isPending, isSuccess, variables } = useMutation({
    mutationFn: (credentials) => signInUser(apiClient, credentials),
  });
  // After a success this screen stays until the users document has loaded or has timed out.
  const isBusy = isPending || isSuccess;
  const areCredentialsWrong = Boolean(error) && getErrorCode(error) === 'invalidCredentials';

  const submitForm = handleSubmit((credentials) => {
    Keyboard.dismiss();
    if (!isBusy) mutate(credentials);
  });

  function openPasswordReset() {
    navigation.navigate('ForgotPassword', { email: getValues('email') });
  }

  function startSignUp() {
    updateDraft({ email: variables.email });
    navigation.reset({ index: 1, routes: [{ name: 'Welcome' }, { name: 'Eligibility' }] });
  }

  return (
    <Screen
      header={<ScreenHeader trailing={<HelpButton />} />}
      footer={
        <SubmitFooter
          label={t('auth.signIn.title')}
          error={error}
          isBusy={isBusy}
          onSubmit={submitForm}
        />
      }
    >
      <PageTitle title={t('auth.signIn.heading')} subtitle={t('auth.signIn.subtitle')} />
      <Card>
        <EmailField
          control={control}
          name="email"
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      {areCredentialsWrong ? (
        <>
          <ListRow icon="key-outline" title={t('auth.signIn.reset')} onPress={openPasswordReset} />
          <ListRow
            icon="person-add-outline"
            title={t('auth.signIn.signUpInstead')}
            subtitle={variables.email}
            onPress={startSignUp}
          />
        </>
      ) : (
        <Button variant="text" label={t('auth.signIn.forgot')} onPress={openPasswordReset} />
      )}
    </Screen>
  );
}
