import { Screen, ScreenHeader } from '../../components/index.js';

export function AccountScreen() {
  return <Screen header={<ScreenHeader title="Account" />} />;
}
