import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../../components/index.js';

/** The `password` field, under which `useCredentialMutation` reports a wrong password. */
export function CurrentPasswordField(fieldProps) {
  const { t } = useTranslation();
  return <PasswordField name="password" label={t('auth.currentPassword')} {...fieldProps} />;
}
