import { Screen, ScreenHeader } from '../../components/index.js';

export function MeScreen() {
  return <Screen header={<ScreenHeader title="Me" />} />;
}
