import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ConfirmationProvider } from '../context/ConfirmationContext.js';
import { useSession } from '../context/SessionContext.js';
import { ToastProvider } from '../context/ToastContext.js';
import { useAutomaticSignOut } from '../features/auth/hooks/useAutomaticSignOut.js';
import { LaunchScreen } from '../features/auth/LaunchScreen.js';
import { MemberUnreachableScreen } from '../features/auth/MemberUnreachableScreen.js';
import { useSignUpDraftRemoval } from '../features/onboarding/hooks/useSignUpDraftRemoval.js';
import { AccountDeletionProvider } from '../features/settings/AccountDeletionContext.js';
import { ThemeProvider } from '../theme/index.js';
import { DeletingFlow } from './DeletingFlow.js';
import { MemberFlow } from './MemberFlow.js';
import { ModeratorFlow } from './ModeratorFlow.js';
import { OnboardingFlow } from './OnboardingFlow.js';
import { SignUpFlow } from './SignUpFlow.js';
import { SuspendedFlow } from './SuspendedFlow.js';

// Each flow registers its own routes, so a route exists only for the status that may open it.
const FLOW_BY_STATUS = {
  starting: LaunchScreen,
  loadingMember: LaunchScreen,
  memberUnreachable: MemberUnreachableScreen,
  signedOut: SignUpFlow,
  unregistered: SignUpFlow,
  onboarding: OnboardingFlow,
  member: MemberFlow,
  moderator: ModeratorFlow,
  suspended: SuspendedFlow,
  deleting: DeletingFlow,
  removed: LaunchScreen,
};

/** Keeps the sign-in or sign-up form mounted, and busy, while the users document is loading. */
function useDisplayedStatus() {
  const { status } = useSession();
  const [displayedStatus, setDisplayedStatus] = useState(status);
  const isSigningIn = displayedStatus === 'signedOut' && status === 'loadingMember';
  if (isSigningIn) return displayedStatus;
  if (status !== displayedStatus) setDisplayedStatus(status);
  return status;
}

function CurrentFlow({ status }) {
  useAutomaticSignOut();
  useSignUpDraftRemoval();
  const { signOutCount } = useSession();
  const Flow = FLOW_BY_STATUS[status];
  // SignUpFlow serves both sides of a sign-out, and its forms must not outlive one.
  return <Flow key={signOutCount} />;
}

export function RootNavigator() {
  const status = useDisplayedStatus();

  useEffect(() => {
    if (status !== 'starting') hideSplashScreen();
  }, [status]);

  return (
    <ThemeProvider paletteName={status === 'moderator' ? 'moderator' : 'member'}>
      <ToastProvider>
        <ConfirmationProvider>
          <AccountDeletionProvider>
            <CurrentFlow status={status} />
          </AccountDeletionProvider>
        </ConfirmationProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
