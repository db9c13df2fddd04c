import { Screen, ScreenHeader } from '../../components/index.js';

export function OnboardingVerificationScreen() {
  return <Screen header={<ScreenHeader title="OnboardingVerification" />} />;
}
