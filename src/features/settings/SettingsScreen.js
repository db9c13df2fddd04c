import { Screen, ScreenHeader } from '../../components/index.js';

export function SettingsScreen() {
  return <Screen header={<ScreenHeader title="Settings" />} />;
}
