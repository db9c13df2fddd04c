import { Screen, ScreenHeader } from '../../components/index.js';

export function FreeTimeScreen() {
  return <Screen header={<ScreenHeader title="FreeTime" />} />;
}
