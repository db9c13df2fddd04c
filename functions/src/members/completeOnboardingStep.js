import { ONBOARDING_STEPS } from '../../domain/enums.js';
import { OperationError } from '../../domain/errors.js';
import { writeUserChanges } from './memberSearchIndex.js';
import { runCallerTransaction } from './runCallerTransaction.js';

// Every step up to `stepIndex` is checked, so naming a later step skips no requirement.
function assertStepRequirements(stepIndex, { user, photos }) {
  if (photos.length === 0) {
    throw new OperationError('photoRequired', 'photoCount must be at least 1, got 0');
  }
  if (stepIndex >= ONBOARDING_STEPS.indexOf('profile') && user.visibility === null) {
    throw new OperationError('visibilityRequired', 'visibility must be chosen, got null');
  }
}

/** Advances `onboardingStep` past `step`. Completing an earlier step again changes nothing. */
export function completeOnboardingStep(context, { step }) {
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  return runCallerTransaction(context, (transaction, sources) => {
    const currentStep = sources.user.onboardingStep;
    if (stepIndex < ONBOARDING_STEPS.indexOf(currentStep)) return { onboardingStep: currentStep };

    assertStepRequirements(stepIndex, sources);
    const changes = { onboardingStep: ONBOARDING_STEPS[stepIndex + 1] };
    writeUserChanges(context.firestore, transaction, sources, changes);
    return changes;
  });
}
