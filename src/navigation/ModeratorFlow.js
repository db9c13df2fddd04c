import { AuditLogScreen } from '../features/moderation/AuditLogScreen.js';
import { ConsoleScreen } from '../features/moderation/ConsoleScreen.js';
import { MemberLookupScreen } from '../features/moderation/MemberLookupScreen.js';
import { ModeratedMemberScreen } from '../features/moderation/ModeratedMemberScreen.js';
import { ProposalEditScreen } from '../features/moderation/ProposalEditScreen.js';
import { ToolsScreen } from '../features/moderation/ToolsScreen.js';
import { FlowNavigator } from './FlowNavigator.js';

const SCREENS = {
  Console: ConsoleScreen,
  ProposalEdit: ProposalEditScreen,
  Tools: ToolsScreen,
  MemberLookup: MemberLookupScreen,
  ModeratedMember: ModeratedMemberScreen,
  AuditLog: AuditLogScreen,
};

export function ModeratorFlow() {
  return <FlowNavigator screens={SCREENS} />;
}
