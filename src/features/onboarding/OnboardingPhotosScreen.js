import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.js';
import { useToast } from '../../context/ToastContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useOwnDocument } from '../../hooks/useOwnDocument.js';
import { PhotoEditor } from '../photos/components/PhotoEditor.js';
import { usePhotoEditor } from '../photos/hooks/usePhotoEditor.js';
import { OnboardingScreen } from './components/OnboardingScreen.js';
import { useOnboardingStep } from './hooks/useOnboardingStep.js';

export function OnboardingPhotosScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const editor = usePhotoEditor();
  const { completeStep, isCompleting } = useOnboardingStep('photos');
  // Fills the cache, so that the next step opens with its form instead of a skeleton.
  useOwnDocument('profiles');

  function handleContinue() {
    if (editor.photos.length > 0) completeStep();
    else showToast(t('errors.photoRequired'), 'info');
  }

  return (
    <OnboardingScreen
      step="photos"
      title={t('photos.onboardingTitle')}
      subtitle={t('photos.subtitle')}
      footer={
        <Button
          label={t(editor.isUploading ? 'photos.uploading' : 'common.continue')}
          isBusy={isCompleting}
          isDisabled={!isOnline || !editor.query.data || editor.isUploading}
          onPress={handleContinue}
        />
      }
    >
      <PhotoEditor editor={editor} />
    </OnboardingScreen>
  );
}
