import { Screen, ScreenHeader } from '../../components/index.js';

export function SignInScreen() {
  return <Screen header={<ScreenHeader title="SignIn" />} />;
}
