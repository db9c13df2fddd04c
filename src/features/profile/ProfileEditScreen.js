import { Screen, ScreenHeader } from '../../components/index.js';

export function ProfileEditScreen() {
  return <Screen header={<ScreenHeader title="ProfileEdit" />} />;
}
