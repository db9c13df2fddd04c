import { Screen, ScreenHeader } from '../../components/index.js';

export function BlockedMembersScreen() {
  return <Screen header={<ScreenHeader title="BlockedMembers" />} />;
}
