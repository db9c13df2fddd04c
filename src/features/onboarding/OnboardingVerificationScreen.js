import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { VerificationContent } from '../verification/components/VerificationContent.js';
import { useVerification } from '../verification/hooks/useVerification.js';
import { OnboardingScreen } from './components/OnboardingScreen.js';
import { useOnboardingStep } from './hooks/useOnboardingStep.js';

export function OnboardingVerificationScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { completeStep, isCompleting } = useOnboardingStep('verification');
  const { startCapture, ...contentProps } = useVerification();
  const { canSubmit } = contentProps;
  const footer = (
    <>
      {canSubmit && <Button icon="camera" label={t('verification.start')} onPress={startCapture} />}
      <Button
        variant={canSubmit ? 'text' : 'primary'}
        label={t(canSubmit ? 'onboarding.skip' : 'onboarding.finish')}
        isBusy={isCompleting}
        isDisabled={!isOnline}
        onPress={completeStep}
      />
    </>
  );
  return (
    <OnboardingScreen step="verification" footer={footer}>
      <VerificationContent {...contentProps} />
    </OnboardingScreen>
  );
}
