import { Screen, ScreenHeader } from '../../components/index.js';

export function ChatScreen() {
  return <Screen header={<ScreenHeader title="Chat" />} />;
}
