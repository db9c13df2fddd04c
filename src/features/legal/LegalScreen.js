import { Screen, ScreenHeader } from '../../components/index.js';

export function LegalScreen() {
  return <Screen header={<ScreenHeader title="Legal" />} />;
}
