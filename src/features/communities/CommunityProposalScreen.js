import { MAX_OPEN_PROPOSAL_COUNT } from '@hidamari/functions/domain/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, ScreenHeader, StateView, SubmitFooter } from '../../components/index.js';
import { useMember } from '../../context/SessionContext.js';
import { useToast } from '../../context/ToastContext.js';
import { OwnProposalsRow } from './components/OwnProposalsRow.js';
import { ProposalForm } from './components/ProposalForm.js';
import { useOwnProposals } from './hooks/useOwnProposals.js';
import { useProposalForm } from './hooks/useProposalForm.js';

function ProposalEditor({ header, suggestedName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const proposals = useOwnProposals().items;
  const { control, error, isSending, sendProposal } = useProposalForm({
    suggestedName,
    onSent: () => {
      showToast(t('communities.proposal.sent'));
      // Returns to the list if the form was opened from it, and otherwise replaces the form.
      navigation.popTo('OwnProposals');
    },
  });
  const isAtLimit =
    !isSending &&
    proposals.filter(({ state }) => state === 'open').length >= MAX_OPEN_PROPOSAL_COUNT;

  const footer = (
    <SubmitFooter
      label={t('communities.proposal.submit')}
      isBusy={isSending}
      error={error}
      onSubmit={sendProposal}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {isAtLimit && (
        <Notice tone="warning" icon="hourglass" message={t('errors.proposalLimitReached')} />
      )}
      {proposals.length > 0 && <OwnProposalsRow />}
      <ProposalForm control={control} />
      <Notice
        icon="shield-checkmark"
        title={t('communities.proposal.guidelineTitle')}
        message={t('communities.proposal.guideline')}
      />
    </Screen>
  );
}

export function CommunityProposalScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { idStatus } = useMember();
  const header = <ScreenHeader title={t('communities.proposal.title')} />;
  if (idStatus === 'approved') {
    return <ProposalEditor header={header} suggestedName={route.params?.suggestedName} />;
  }

  const isPending = idStatus === 'pending';
  return (
    <Screen header={header}>
      <StateView
        art={isPending ? 'hourglass-not-done' : 'identification-card'}
        title={t('communities.proposal.lockedTitle')}
        message={t(`communities.proposal.${isPending ? 'lockedPendingMessage' : 'lockedMessage'}`)}
        action={{
          label: t(`communities.proposal.${isPending ? 'viewVerification' : 'verify'}`),
          onPress: () => navigation.navigate('Verification'),
        }}
      />
    </Screen>
  );
}
