import { Screen, ScreenHeader } from '../../components/index.js';

export function DeletionProgressScreen() {
  return <Screen header={<ScreenHeader title="DeletionProgress" />} />;
}
