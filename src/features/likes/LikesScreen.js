import { Screen, ScreenHeader } from '../../components/index.js';

export function LikesScreen() {
  return <Screen header={<ScreenHeader title="Likes" />} />;
}
