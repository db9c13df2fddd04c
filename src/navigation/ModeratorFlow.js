import { ConsoleScreen } from '../features/moderation/ConsoleScreen.js';
import { ModeratedMemberScreen } from '../features/moderation/ModeratedMemberScreen.js';
import { FlowNavigator } from './FlowNavigator.js';

const SCREENS = {
  Console: ConsoleScreen,
  ModeratedMember: ModeratedMemberScreen,
};

export function ModeratorFlow() {
  return <FlowNavigator screens={SCREENS} />;
}
