import { Screen, ScreenHeader } from '../../components/index.js';

export function ModeratedMemberScreen() {
  return <Screen header={<ScreenHeader title="ModeratedMember" />} />;
}
