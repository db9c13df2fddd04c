import { Screen, ScreenHeader } from '../../components/index.js';

export function PhotosScreen() {
  return <Screen header={<ScreenHeader title="Photos" />} />;
}
