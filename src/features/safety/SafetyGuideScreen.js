import { Screen, ScreenHeader } from '../../components/index.js';

export function SafetyGuideScreen() {
  return <Screen header={<ScreenHeader title="SafetyGuide" />} />;
}
