import { passwordResetSchema } from '@hidamari/functions/domain/schemas/account.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestPasswordReset } from '../../api/auth.js';
import {
  Card,
  EmailField,
  PageTitle,
  Screen,
  ScreenHeader,
  SubmitFooter,
} from '../../components/index.js';
import { useApiClient } from '../../context/ServicesContext.js';
import { EmailSentScreen } from './components/EmailSentScreen.js';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const apiClient = useApiClient();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(passwordResetSchema),
    defaultValues: { email: route.params.email },
  });
  const { mutate, reset, error, isPending, isSuccess, variables } = useMutation({
    mutationFn: ({ email }) => requestPasswordReset(apiClient, { email, language: i18n.language }),
  });
  const submitForm = handleSubmit((values) => {
    if (!isPending) mutate(values);
  });

  if (isSuccess) {
    return (
      <EmailSentScreen
        message={t('auth.reset.sent', { email: variables.email })}
        doneLabel={t('auth.reset.backToSignIn')}
        onDone={() => navigation.goBack()}
        onResend={reset}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <SubmitFooter
          label={t('auth.reset.submit')}
          error={error}
          isBusy={isPending}
          onSubmit={submitForm}
        />
      }
    >
      <PageTitle title={t('auth.reset.title')} subtitle={t('auth.reset.subtitle')} />
      <Card>
        <EmailField
          control={control}
          name="email"
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </Card>
    </Screen>
  );
}
