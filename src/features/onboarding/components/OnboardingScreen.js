import { PageTitle, Screen } from '../../../components/index.js';
import { useSession } from '../../../context/SessionContext.js';
import { SIGN_UP_STEPS } from '../steps.js';
import { SignUpMenu } from './SignUpMenu.js';
import { StepHeader } from './StepHeader.js';

/** The frame of a sign-up step. `step` is one of SIGN_UP_STEPS; other props go to Screen. */
export function OnboardingScreen({ step, title, subtitle, children, ...screenProps }) {
  const { authUser } = useSession();
  const header = (
    <StepHeader
      stepNumber={SIGN_UP_STEPS.indexOf(step) + 1}
      stepCount={SIGN_UP_STEPS.length}
      trailing={authUser && <SignUpMenu email={authUser.email} />}
    />
  );
  return (
    <Screen header={header} {...screenProps}>
      {title && <PageTitle title={title} subtitle={subtitle} />}
      {children}
    </Screen>
  );
}
