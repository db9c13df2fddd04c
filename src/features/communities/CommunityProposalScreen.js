import { Screen, ScreenHeader } from '../../components/index.js';

export function CommunityProposalScreen() {
  return <Screen header={<ScreenHeader title="CommunityProposal" />} />;
}
