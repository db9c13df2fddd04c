import { Screen, ScreenHeader } from '../../components/index.js';

export function OnboardingCommunitiesScreen() {
  return <Screen header={<ScreenHeader title="OnboardingCommunities" />} />;
}
