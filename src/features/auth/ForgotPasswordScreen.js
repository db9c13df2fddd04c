import { Screen, ScreenHeader } from '../../components/index.js';

export function ForgotPasswordScreen() {
  return <Screen header={<ScreenHeader title="ForgotPassword" />} />;
}
