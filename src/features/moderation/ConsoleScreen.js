import { Screen, ScreenHeader } from '../../components/index.js';

export function ConsoleScreen() {
  return <Screen header={<ScreenHeader title="Console" />} />;
}
