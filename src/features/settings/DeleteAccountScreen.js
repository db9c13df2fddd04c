import { Screen, ScreenHeader } from '../../components/index.js';

export function DeleteAccountScreen() {
  return <Screen header={<ScreenHeader title="DeleteAccount" />} />;
}
