import { Screen, ScreenHeader } from '../../components/index.js';

export function ClosedChatsScreen() {
  return <Screen header={<ScreenHeader title="ClosedChats" />} />;
}
