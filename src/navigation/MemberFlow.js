import { StartupProvider } from '../context/StartupContext.js';
import { ChangeEmailScreen } from '../features/auth/ChangeEmailScreen.js';
import { ChangePasswordScreen } from '../features/auth/ChangePasswordScreen.js';
import { ChatScreen } from '../features/chat/ChatScreen.js';
import { ClosedChatsScreen } from '../features/chat/ClosedChatsScreen.js';
import { SendQueueProvider } from '../features/chat/SendQueueContext.js';
import { CommunityDetailScreen } from '../features/communities/CommunityDetailScreen.js';
import { CommunityProposalScreen } from '../features/communities/CommunityProposalScreen.js';
import { OwnProposalsScreen } from '../features/communities/OwnProposalsScreen.js';
import { LegalScreen } from '../features/legal/LegalScreen.js';
import { LikeProvider } from '../features/likes/LikeContext.js';
import { PurchaseRecovery } from '../features/membership/components/PurchaseRecovery.js';
import { MembershipScreen } from '../features/membership/MembershipScreen.js';
import { PushReceiver } from '../features/notifications/components/PushReceiver.js';
import { PhotosScreen } from '../features/photos/PhotosScreen.js';
import { BasicInfoEditScreen } from '../features/profile/BasicInfoEditScreen.js';
import { FreeTimeScreen } from '../features/profile/FreeTimeScreen.js';
import { ProfileDetailScreen } from '../features/profile/ProfileDetailScreen.js';
import { ProfileEditScreen } from '../features/profile/ProfileEditScreen.js';
import { BlockedMembersScreen } from '../features/safety/BlockedMembersScreen.js';
import { SafetyGuideScreen } from '../features/safety/SafetyGuideScreen.js';
import { LanguageSync } from '../features/settings/components/LanguageSync.js';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen.js';
import { DeletionConfirmationScreen } from '../features/settings/DeletionConfirmationScreen.js';
import { LicencesScreen } from '../features/settings/LicencesScreen.js';
import { SettingsScreen } from '../features/settings/SettingsScreen.js';
import { IdCaptureScreen } from '../features/verification/IdCaptureScreen.js';
import { VerificationScreen } from '../features/verification/VerificationScreen.js';
import { FlowNavigator } from './FlowNavigator.js';
import { MainTabs } from './MainTabs.js';

const SCREENS = {
  Tabs: MainTabs,
  ProfileDetail: ProfileDetailScreen,
  ProfileEdit: ProfileEditScreen,
  BasicInfoEdit: BasicInfoEditScreen,
  Photos: PhotosScreen,
  FreeTime: FreeTimeScreen,
  CommunityDetail: CommunityDetailScreen,
  CommunityProposal: CommunityProposalScreen,
  OwnProposals: OwnProposalsScreen,
  Verification: VerificationScreen,
  IdCapture: IdCaptureScreen,
  Chat: ChatScreen,
  ClosedChats: ClosedChatsScreen,
  Membership: MembershipScreen,
  SafetyGuide: SafetyGuideScreen,
  BlockedMembers: BlockedMembersScreen,
  Settings: SettingsScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  Licences: LicencesScreen,
  Legal: LegalScreen,
  DeleteAccount: DeleteAccountScreen,
  DeletionConfirmation: DeletionConfirmationScreen,
};

function MemberProviders({ children }) {
  return (
    <StartupProvider>
      <LikeProvider>
        <SendQueueProvider>{children}</SendQueueProvider>
        <PushReceiver />
      </LikeProvider>
      <LanguageSync />
      <PurchaseRecovery />
    </StartupProvider>
  );
}

export function MemberFlow() {
  return <FlowNavigator screens={SCREENS} Providers={MemberProviders} />;
}
