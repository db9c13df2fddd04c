import { Screen, ScreenHeader } from '../../components/index.js';

export function CommunitiesScreen() {
  return <Screen header={<ScreenHeader title="Communities" />} />;
}
