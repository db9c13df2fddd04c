import { Screen, ScreenHeader } from '../../components/index.js';

export function OnboardingPhotosScreen() {
  return <Screen header={<ScreenHeader title="OnboardingPhotos" />} />;
}
