import { Screen, ScreenHeader } from '../../components/index.js';

export function VerificationScreen() {
  return <Screen header={<ScreenHeader title="Verification" />} />;
}
