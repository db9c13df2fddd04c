import { Screen, ScreenHeader } from '../../components/index.js';

export function BasicInfoEditScreen() {
  return <Screen header={<ScreenHeader title="BasicInfoEdit" />} />;
}
