import { useState } from 'react';
import { useSession } from '../context/SessionContext.js';
import { ForgotPasswordScreen } from '../features/auth/ForgotPasswordScreen.js';
import { SignInScreen } from '../features/auth/SignInScreen.js';
import { WelcomeScreen } from '../features/auth/WelcomeScreen.js';
import { LegalScreen } from '../features/legal/LegalScreen.js';
import { AccountScreen } from '../features/onboarding/AccountScreen.js';
import { BasicInfoScreen } from '../features/onboarding/BasicInfoScreen.js';
import { EligibilityScreen } from '../features/onboarding/EligibilityScreen.js';
import { readDraft } from '../features/onboarding/signUpDraft.js';
import { SignUpDraftProvider } from '../features/onboarding/SignUpDraftContext.js';
import { listRouteHistory, REGISTRATION_ROUTE_NAMES } from '../features/onboarding/steps.js';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen.js';
import { DeletionConfirmationScreen } from '../features/settings/DeletionConfirmationScreen.js';
import { HelpScreen } from '../features/settings/HelpScreen.js';
import { FlowNavigator } from './FlowNavigator.js';

const REGISTRATION_SCREENS = {
  Eligibility: EligibilityScreen,
  BasicInfo: BasicInfoScreen,
  Account: AccountScreen,
  Legal: LegalScreen,
};

const SIGNED_OUT_SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  Help: HelpScreen,
  ...REGISTRATION_SCREENS,
};

const UNREGISTERED_SCREENS = {
  ...REGISTRATION_SCREENS,
  DeleteAccount: DeleteAccountScreen,
  DeletionConfirmation: DeletionConfirmationScreen,
};

export function SignUpFlow() {
  const { status, signUpStorage } = useSession();
  const [initialDraft] = useState(() => readDraft(signUpStorage));
  const screens = status === 'unregistered' ? UNREGISTERED_SCREENS : SIGNED_OUT_SCREENS;
  const routeNames = ['Welcome', ...REGISTRATION_ROUTE_NAMES].filter((name) => name in screens);
  const history = listRouteHistory(routeNames, initialDraft.routeName ?? routeNames[0]);
  return (
    <SignUpDraftProvider initialDraft={initialDraft}>
      <FlowNavigator screens={screens} initialRouteNames={history} />
    </SignUpDraftProvider>
  );
}
