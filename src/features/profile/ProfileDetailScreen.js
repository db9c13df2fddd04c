import { Screen, ScreenHeader } from '../../components/index.js';

export function ProfileDetailScreen() {
  return <Screen header={<ScreenHeader title="ProfileDetail" />} />;
}
