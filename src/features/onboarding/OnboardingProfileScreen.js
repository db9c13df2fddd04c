import { Screen, ScreenHeader } from '../../components/index.js';

export function OnboardingProfileScreen() {
  return <Screen header={<ScreenHeader title="OnboardingProfile" />} />;
}
