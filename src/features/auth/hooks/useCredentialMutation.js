import { useMutation } from '@tanstack/react-query';
import { getErrorCode } from '../../../api/errorCodes.js';

const FIELD_ERROR_BY_ERROR_CODE = {
  emailInUse: { name: 'email', message: 'emailInUse' },
  emailInvalid: { name: 'email', message: 'emailInvalid' },
  invalidCredentials: { name: 'password', message: 'currentPasswordWrong' },
  weakPassword: { name: 'newPassword', message: 'weakPassword' },
};

const findFieldError = (error) => FIELD_ERROR_BY_ERROR_CODE[getErrorCode(error)];

/** Submits a form that changes a credential. A refusal that concerns one field is shown under it. */
export function useCredentialMutation(form, mutationFn, onSuccess) {
  const mutation = useMutation({ mutationFn });

  function showFieldError(error) {
    const fieldError = findFieldError(error);
    if (!fieldError) return;
    form.setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
  }

  return {
    submitForm: form.handleSubmit((values) => {
      if (!mutation.isPending) mutation.mutate(values, { onSuccess, onError: showFieldError });
    }),
    isBusy: mutation.isPending,
    formError: mutation.error && !findFieldError(mutation.error) ? mutation.error : null,
  };
}
