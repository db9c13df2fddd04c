import { Screen, ScreenHeader } from '../../components/index.js';

export function BasicInfoScreen() {
  return <Screen header={<ScreenHeader title="BasicInfo" />} />;
}
