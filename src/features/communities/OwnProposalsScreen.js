import { useTranslation } from 'react-i18next';
import { IconButton, PagedList, Screen, ScreenHeader, StateView } from '../../components/index.js';
import { ProposalCard } from './components/ProposalCard.js';
import { useOwnProposals } from './hooks/useOwnProposals.js';

const renderProposalCard = ({ item }) => <ProposalCard proposal={item} />;

export function OwnProposalsScreen({ navigation }) {
  const { t } = useTranslation();
  const proposals = useOwnProposals();
  const proposeAction = {
    label: t('communities.proposal.title'),
    onPress: () => navigation.navigate('CommunityProposal', undefined, { pop: true }),
  };
  const header = (
    <ScreenHeader
      title={t('communities.proposal.ownTitle')}
      trailing={proposals.items.length > 0 && <IconButton icon="add" {...proposeAction} />}
    />
  );
  return (
    <Screen header={header} isScrollable={false} savedAt={proposals.query.dataUpdatedAt}>
      <PagedList
        list={proposals}
        renderItem={renderProposalCard}
        emptyState={
          <StateView
            art="light-bulb"
            title={t('communities.proposal.emptyTitle')}
            message={t('communities.proposal.emptyMessage')}
            action={proposeAction}
          />
        }
      />
    </Screen>
  );
}
