import { useNavigation } from '@react-navigation/native';
import { useOperationMutation } from '../../../hooks/useOperation.js';
import { ROUTE_NAME_BY_STEP, SIGN_UP_STEPS } from '../steps.js';

/** `completeStep` records `step` on the server and opens the next one; a failure shows a toast. */
export function useOnboardingStep(step) {
  const navigation = useNavigation();
  const mutation = useOperationMutation('completeOnboardingStep');
  const nextStep = SIGN_UP_STEPS[SIGN_UP_STEPS.indexOf(step) + 1];

  function openNextStep() {
    // After the last step, the change of the users document replaces the whole flow.
    if (nextStep) navigation.navigate(ROUTE_NAME_BY_STEP[nextStep]);
  }

  return {
    completeStep: () => mutation.mutate({ step }, { onSuccess: openNextStep }),
    isCompleting: mutation.isPending,
  };
}
