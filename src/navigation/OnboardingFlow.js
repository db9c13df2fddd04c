import { LegalScreen } from '../features/legal/LegalScreen.js';
import { OnboardingCommunitiesScreen } from '../features/onboarding/OnboardingCommunitiesScreen.js';
import { OnboardingPhotosScreen } from '../features/onboarding/OnboardingPhotosScreen.js';
import { OnboardingProfileScreen } from '../features/onboarding/OnboardingProfileScreen.js';
import { OnboardingVerificationScreen } from '../features/onboarding/OnboardingVerificationScreen.js';
import { BasicInfoEditScreen } from '../features/profile/BasicInfoEditScreen.js';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen.js';
import { IdCaptureScreen } from '../features/verification/IdCaptureScreen.js';
import { FlowNavigator } from './FlowNavigator.js';

const SCREENS = {
  OnboardingPhotos: OnboardingPhotosScreen,
  OnboardingProfile: OnboardingProfileScreen,
  OnboardingCommunities: OnboardingCommunitiesScreen,
  OnboardingVerification: OnboardingVerificationScreen,
  IdCapture: IdCaptureScreen,
  BasicInfoEdit: BasicInfoEditScreen,
  DeleteAccount: DeleteAccountScreen,
  Legal: LegalScreen,
};

export function OnboardingFlow() {
  return <FlowNavigator screens={SCREENS} />;
}
