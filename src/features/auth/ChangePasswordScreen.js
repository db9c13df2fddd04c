import {
  currentPasswordSchema,
  newPasswordSchema,
} from '@hidamari/functions/domain/schemas/account.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { changePassword, requestPasswordReset } from '../../api/auth.js';
import {
  Button,
  Card,
  Notice,
  Screen,
  ScreenHeader,
  SubmitFooter,
} from '../../components/index.js';
import { useApiClient } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useErrorToast } from '../../hooks/useErrorToast.js';
import { CurrentPasswordField } from './components/CurrentPasswordField.js';
import { NewPasswordField } from './components/NewPasswordField.js';
import { useCredentialMutation } from './hooks/useCredentialMutation.js';

const PasswordChangeSchema = v.object({
  password: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

function ResetLinkButton() {
  const { t, i18n } = useTranslation();
  const apiClient = useApiClient();
  const { email } = useSession().authUser;
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestPasswordReset(apiClient, { email, language: i18n.language }),
    onSuccess: () => showToast(t('auth.changePassword.resetSent', { email })),
    onError: useErrorToast(),
  });
  return (
    <Button
      variant="text"
      label={t('auth.changePassword.sendResetLink')}
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
}

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const showToast = useToast();
  const form = useForm({
    resolver: valibotResolver(PasswordChangeSchema),
    defaultValues: { password: '', newPassword: '' },
  });

  function handleChanged() {
    showToast(t('auth.changePassword.changed'));
    navigation.goBack();
  }

  const { submitForm, isBusy, formError } = useCredentialMutation(
    form,
    (values) => changePassword(apiClient, values),
    handleChanged,
  );

  return (
    <Screen
      header={<ScreenHeader title={t('auth.changePassword.title')} />}
      footer={
        <SubmitFooter
          label={t('auth.changePassword.submit')}
          error={formError}
          isBusy={isBusy}
          onSubmit={submitForm}
        />
      }
    >
      <Card>
        <CurrentPasswordField
          control={form.control}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.changePassword.newPassword')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </Card>
      <Notice icon="shield-checkmark" message={t('auth.changePassword.hint')} />
      <ResetLinkButton />
    </Screen>
  );
}
