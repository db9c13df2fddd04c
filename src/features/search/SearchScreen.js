import { Screen, ScreenHeader } from '../../components/index.js';

export function SearchScreen() {
  return <Screen header={<ScreenHeader title="Search" />} />;
}
