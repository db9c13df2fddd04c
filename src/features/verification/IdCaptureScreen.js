import { Screen, ScreenHeader } from '../../components/index.js';

export function IdCaptureScreen() {
  return <Screen header={<ScreenHeader title="IdCapture" />} />;
}
