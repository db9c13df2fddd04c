import { VISIBILITIES } from '@hidamari/functions/domain/enums.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { SubmitFooter } from '../../components/index.js';
import { useMember } from '../../context/SessionContext.js';
import { useOperationMutation } from '../../hooks/useOperation.js';
import { useStoredState } from '../../hooks/useStoredState.js';
import { ProfileFields, ProfileFieldsSkeleton } from '../profile/components/ProfileFields.js';
import { VisibilityField } from '../profile/components/VisibilityField.js';
import { WithOwnProfile } from '../profile/components/WithOwnProfile.js';
import { useProfileForm } from '../profile/hooks/useProfileForm.js';
import { OnboardingScreen } from './components/OnboardingScreen.js';
import { useOnboardingStep } from './hooks/useOnboardingStep.js';

const visibilitySchema = v.picklist(VISIBILITIES);

function ProfileStepFrame(screenProps) {
  const { t } = useTranslation();
  return (
    <OnboardingScreen
      step="profile"
      title={t('profile.edit.onboardingTitle')}
      subtitle={t('profile.edit.onboardingSubtitle')}
      {...screenProps}
    />
  );
}

function ProfileStep({ profile }) {
  const { t } = useTranslation();
  const member = useMember();
  const form = useProfileForm(profile);
  const privacyUpdate = useOperationMutation('updatePrivacySettings');
  const { completeStep, isCompleting } = useOnboardingStep('profile');
  const visibilityFieldRef = useRef(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [visibility, setVisibility] = useStoredState(
    'visibilityDraft',
    visibilitySchema,
    member.visibility,
  );

  function handleContinue() {
    setHasSubmitted(true);
    if (!visibility) {
      visibilityFieldRef.current.focus();
      return;
    }
    form.submitForm(() => privacyUpdate.mutate({ visibility }, { onSuccess: completeStep }));
  }

  return (
    <ProfileStepFrame
      footer={
        <SubmitFooter
          label={t('common.continue')}
          isBusy={form.isSaving || privacyUpdate.isPending || isCompleting}
          error={form.saveError}
          onSubmit={handleContinue}
        />
      }
    >
      <ProfileFields form={form} />
      <VisibilityField
        ref={visibilityFieldRef}
        value={visibility}
        errorCode={hasSubmitted && !visibility ? 'visibilityRequired' : undefined}
        onChange={setVisibility}
      />
    </ProfileStepFrame>
  );
}

export function OnboardingProfileScreen() {
  return (
    <WithOwnProfile Frame={ProfileStepFrame} skeleton={<ProfileFieldsSkeleton />}>
      {(profile) => <ProfileStep profile={profile} />}
    </WithOwnProfile>
  );
}
