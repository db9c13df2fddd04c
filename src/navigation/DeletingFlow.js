import { DeletionProgressScreen } from '../features/settings/DeletionProgressScreen.js';
import { FlowNavigator } from './FlowNavigator.js';

const SCREENS = {
  DeletionProgress: DeletionProgressScreen,
};

export function DeletingFlow() {
  return <FlowNavigator screens={SCREENS} />;
}
