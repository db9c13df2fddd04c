import { useMember } from '../context/SessionContext.js';
import { LegalScreen } from '../features/legal/LegalScreen.js';
import { OnboardingBasicInfoScreen } from '../features/onboarding/OnboardingBasicInfoScreen.js';
import { OnboardingCommunitiesScreen } from '../features/onboarding/OnboardingCommunitiesScreen.js';
import { OnboardingPhotosScreen } from '../features/onboarding/OnboardingPhotosScreen.js';
import { OnboardingProfileScreen } from '../features/onboarding/OnboardingProfileScreen.js';
import { OnboardingVerificationScreen } from '../features/onboarding/OnboardingVerificationScreen.js';
import { listRouteHistory, ROUTE_NAME_BY_STEP } from '../features/onboarding/steps.js';
import { BasicInfoEditScreen } from '../features/profile/BasicInfoEditScreen.js';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen.js';
import { DeletionConfirmationScreen } from '../features/settings/DeletionConfirmationScreen.js';
import { IdCaptureScreen } from '../features/verification/IdCaptureScreen.js';
import { FlowNavigator } from './FlowNavigator.js';
import { MountOnFocus } from './MountOnFocus.js';

const SCREENS = {
  OnboardingBasicInfo: OnboardingBasicInfoScreen,
  OnboardingPhotos: OnboardingPhotosScreen,
  OnboardingProfile: OnboardingProfileScreen,
  OnboardingCommunities: OnboardingCommunitiesScreen,
  OnboardingVerification: OnboardingVerificationScreen,
  IdCapture: IdCaptureScreen,
  BasicInfoEdit: BasicInfoEditScreen,
  DeleteAccount: DeleteAccountScreen,
  DeletionConfirmation: DeletionConfirmationScreen,
  Legal: LegalScreen,
};

function renderScreenLayout({ children }) {
  return <MountOnFocus>{children}</MountOnFocus>;
}

export function OnboardingFlow() {
  const { onboardingStep } = useMember();
  const history = listRouteHistory(
    Object.values(ROUTE_NAME_BY_STEP),
    ROUTE_NAME_BY_STEP[onboardingStep],
  );
  return (
    <FlowNavigator
      screens={SCREENS}
      initialRouteNames={history}
      screenLayout={renderScreenLayout}
    />
  );
}
