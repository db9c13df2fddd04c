import { Screen, ScreenHeader } from '../../components/index.js';

export function ChangePasswordScreen() {
  return <Screen header={<ScreenHeader title="ChangePassword" />} />;
}
