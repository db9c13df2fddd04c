import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { StepHeader } from '../onboarding/components/StepHeader.js';
import { CaptureStep } from './components/CaptureStep.js';
import { ReviewStep } from './components/ReviewStep.js';
import { useIdSubmission } from './hooks/useIdSubmission.js';

const IMAGE_NAMES = ['documentBase64', 'selfieBase64'];
const STEP_COUNT = IMAGE_NAMES.length + 1;

export function IdCaptureScreen({ route }) {
  const { t } = useTranslation();
  const { documentType } = route.params;
  const [images, setImages] = useState({});
  const { mutation, isSubmitted } = useIdSubmission(documentType);
  const missingImageName = IMAGE_NAMES.find((imageName) => !images[imageName]);

  useLeaveGuard({
    hasChanges: Object.values(images).some(Boolean),
    isFinished: isSubmitted,
    texts: { title: t('verification.discard.title'), message: t('verification.discard.message') },
  });

  function setImage(imageName, base64) {
    mutation.reset();
    setImages({ ...images, [imageName]: base64 });
  }

  if (missingImageName) {
    const stepNumber = IMAGE_NAMES.indexOf(missingImageName) + 1;
    return (
      <CaptureStep
        key={missingImageName}
        header={<StepHeader stepNumber={stepNumber} stepCount={STEP_COUNT} />}
        subject={missingImageName === 'selfieBase64' ? 'selfie' : documentType}
        onCapture={(base64) => setImage(missingImageName, base64)}
      />
    );
  }

  return (
    <ReviewStep
      header={<StepHeader stepNumber={STEP_COUNT} stepCount={STEP_COUNT} />}
      documentType={documentType}
      images={images}
      error={mutation.error}
      isBusy={mutation.isPending}
      onRetake={(imageName) => setImage(imageName, null)}
      onSubmit={() => mutation.mutate(images)}
    />
  );
}
