import { ChatScreen } from '../features/chat/ChatScreen.js';
import { ChatsScreen } from '../features/chat/ChatsScreen.js';
import { ClosedChatsScreen } from '../features/chat/ClosedChatsScreen.js';
import { SendQueueProvider } from '../features/chat/SendQueueContext.js';
import { LegalScreen } from '../features/legal/LegalScreen.js';
import { SuspendedScreen } from '../features/safety/SuspendedScreen.js';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen.js';
import { DeletionConfirmationScreen } from '../features/settings/DeletionConfirmationScreen.js';
import { FlowNavigator } from './FlowNavigator.js';

const SCREENS = {
  Suspended: SuspendedScreen,
  Chats: ChatsScreen,
  Chat: ChatScreen,
  ClosedChats: ClosedChatsScreen,
  DeleteAccount: DeleteAccountScreen,
  DeletionConfirmation: DeletionConfirmationScreen,
  Legal: LegalScreen,
};

export function SuspendedFlow() {
  return <FlowNavigator screens={SCREENS} Providers={SendQueueProvider} />;
}
