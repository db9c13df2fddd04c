import { Screen, ScreenHeader } from '../../components/index.js';

export function EligibilityScreen() {
  return <Screen header={<ScreenHeader title="Eligibility" />} />;
}
