import { Screen, ScreenHeader } from '../../components/index.js';

export function CommunityDetailScreen() {
  return <Screen header={<ScreenHeader title="CommunityDetail" />} />;
}
