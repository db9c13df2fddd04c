import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reauthenticateUser } from '../../api/auth.js';
import {
  Card,
  PageTitle,
  Screen,
  ScreenHeader,
  SubmitFooter,
  TextField,
} from '../../components/index.js';
import { useApiClient } from '../../context/ServicesContext.js';
import { CurrentPasswordField } from '../auth/components/CurrentPasswordField.js';
import { useCredentialMutation } from '../auth/hooks/useCredentialMutation.js';
import { useCurrentEmail } from '../auth/hooks/useCurrentEmail.js';
import { useAccountDeletion } from './AccountDeletionContext.js';
import { deletionSchema } from './deletionSchema.js';

export function DeletionConfirmationScreen() {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const email = useCurrentEmail();
  const { eraseAccount } = useAccountDeletion();
  const form = useForm({
    resolver: valibotResolver(deletionSchema),
    defaultValues: { confirmationWord: '', password: '' },
  });
  const { submitForm, isBusy, formError } = useCredentialMutation(form, async ({ password }) => {
    await reauthenticateUser(apiClient, password);
    await eraseAccount();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('settings.deletion.title')} />}
      footer={
        <SubmitFooter
          variant="danger"
          label={t('settings.deletion.submit')}
          error={formError}
          isBusy={isBusy}
          onSubmit={submitForm}
        />
      }
    >
      <PageTitle
        title={t('settings.deletion.confirmHeading')}
        subtitle={t('settings.deletion.confirmIntro', { email })}
      />
      <Card>
        <TextField
          control={form.control}
          name="confirmationWord"
          label={t('settings.deletion.wordLabel')}
          hint={t('settings.deletion.wordHint')}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <CurrentPasswordField control={form.control} returnKeyType="done" />
      </Card>
    </Screen>
  );
}
