import { Screen, ScreenHeader } from '../../components/index.js';

export function LicencesScreen() {
  return <Screen header={<ScreenHeader title="Licences" />} />;
}
