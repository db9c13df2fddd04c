import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createAuthUser, deleteAuthUser, sendVerificationEmail } from '../../../api/auth.js';
import { getErrorCode } from '../../../api/errorCodes.js';
import { callOperation } from '../../../api/operations.js';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useSession } from '../../../context/SessionContext.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';
import { useSignUpDraft } from '../SignUpDraftContext.js';

const isAddressBarred = (error) => getErrorCode(error) === 'accountUnavailable';

// The form checks the age too, but against the phone's clock.
const isUnderAge = (error) =>
  error.details?.issues?.some(({ code }) => code === 'birthDateUnderAge');

/** The mutation that creates the Auth record, unless an earlier attempt did, and then the member. */
export function useRegistration() {
  const { t, i18n } = useTranslation();
  const { apiClient, crashReporter } = useServices();
  const { authUser, reloadMember, signOut } = useSession();
  const { getDraft } = useSignUpDraft();
  const requestConfirmation = useConfirmation();
  const getErrorMessage = useErrorMessage();

  async function registerMember(credentials) {
    const { routeName, email, password, ...answers } = getDraft();
    if (!authUser) await createAuthUser(apiClient, credentials);
    await callOperation(apiClient, 'createMember', { ...answers, language: i18n.language });
    // Only a users snapshot advances the flow. Restarting the listener guarantees a current one.
    reloadMember();
    sendVerificationEmail(apiClient, i18n.language).catch(crashReporter.captureException);
  }

  async function handleRefusal(error) {
    if (!isAddressBarred(error) && !isUnderAge(error)) return;
    // The server has already deleted the Auth record of a barred address.
    if (isUnderAge(error)) await deleteAuthUser(apiClient).catch(crashReporter.captureException);
    await signOut();
    requestConfirmation({
      art: 'locked',
      title: t(
        isAddressBarred(error)
          ? 'common.accountUnavailableTitle'
          : 'onboarding.account.refusedTitle',
      ),
      message: getErrorMessage(error),
    });
  }

  return useMutation({ mutationFn: registerMember, onError: handleRefusal });
}
