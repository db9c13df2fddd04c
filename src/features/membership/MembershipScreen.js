import { Screen, ScreenHeader } from '../../components/index.js';

export function MembershipScreen() {
  return <Screen header={<ScreenHeader title="Membership" />} />;
}
