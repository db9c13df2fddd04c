import { useSession } from '../context/SessionContext.js';
import { ForgotPasswordScreen } from '../features/auth/ForgotPasswordScreen.js';
import { SignInScreen } from '../features/auth/SignInScreen.js';
import { WelcomeScreen } from '../features/auth/WelcomeScreen.js';
import { LegalScreen } from '../features/legal/LegalScreen.js';
import { AccountScreen } from '../features/onboarding/AccountScreen.js';
import { BasicInfoScreen } from '../features/onboarding/BasicInfoScreen.js';
import { EligibilityScreen } from '../features/onboarding/EligibilityScreen.js';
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
  ...REGISTRATION_SCREENS,
};

export function SignUpFlow() {
  const isUnregistered = useSession().status === 'unregistered';
  return <FlowNavigator screens={isUnregistered ? REGISTRATION_SCREENS : SIGNED_OUT_SCREENS} />;
}
