import { signInSchema } from '@hidamari/functions/domain/schemas/account.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { requestEmailChange } from '../../api/auth.js';
import {
  Card,
  EmailField,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  SubmitFooter,
} from '../../components/index.js';
import { useApiClient } from '../../context/ServicesContext.js';
import { CurrentPasswordField } from './components/CurrentPasswordField.js';
import { EmailSentScreen } from './components/EmailSentScreen.js';
import { useCredentialMutation } from './hooks/useCredentialMutation.js';
import { useCurrentEmail } from './hooks/useCurrentEmail.js';

function createEmailChangeSchema(currentEmail) {
  return v.object({
    ...signInSchema.entries,
    email: v.pipe(signInSchema.entries.email, v.notValue(currentEmail, 'emailUnchanged')),
  });
}

export function ChangeEmailScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const apiClient = useApiClient();
  const currentEmail = useCurrentEmail();
  const [recipient, setRecipient] = useState(null);
  const form = useForm({
    resolver: valibotResolver(createEmailChangeSchema(currentEmail)),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isBusy, formError } = useCredentialMutation(
    form,
    (values) => requestEmailChange(apiClient, { ...values, language: i18n.language }),
    (_, { email }) => setRecipient(email),
  );

  if (recipient) {
    return (
      <EmailSentScreen
        message={t('auth.changeEmail.sent', { email: recipient })}
        doneLabel={t('common.done')}
        onDone={() => navigation.goBack()}
        onResend={() => setRecipient(null)}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('auth.changeEmail.title')} />}
      footer={
        <SubmitFooter
          label={t('auth.changeEmail.submit')}
          error={formError}
          isBusy={isBusy}
          onSubmit={submitForm}
        />
      }
    >
      <ListRow icon="mail-outline" title={currentEmail} subtitle={t('auth.changeEmail.current')} />
      <Card>
        <EmailField
          control={form.control}
          name="email"
          label={t('auth.changeEmail.newEmail')}
          placeholder={t('auth.emailPlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <CurrentPasswordField
          control={form.control}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </Card>
      <Notice icon="information-circle" message={t('auth.changeEmail.hint')} />
    </Screen>
  );
}
