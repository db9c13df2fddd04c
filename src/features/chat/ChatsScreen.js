import { Screen, ScreenHeader } from '../../components/index.js';

export function ChatsScreen() {
  return <Screen header={<ScreenHeader title="Chats" />} />;
}
