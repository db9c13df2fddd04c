import { Screen, ScreenHeader } from '../../components/index.js';

export function WelcomeScreen() {
  return <Screen header={<ScreenHeader title="Welcome" />} />;
}
