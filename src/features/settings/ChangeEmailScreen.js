import { Screen, ScreenHeader } from '../../components/index.js';

export function ChangeEmailScreen() {
  return <Screen header={<ScreenHeader title="ChangeEmail" />} />;
}
