import { Screen, ScreenHeader } from '../../components/index.js';

export function SuspendedScreen() {
  return <Screen header={<ScreenHeader title="Suspended" />} />;
}
