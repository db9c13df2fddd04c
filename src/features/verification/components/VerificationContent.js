import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, PageTitle, StateView, Tag, VerifiedTag } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { spacing } from '../../../theme/index.js';
import { AssuranceCard } from './AssuranceCard.js';
import { DeclaredDetailsRow } from './DeclaredDetailsRow.js';
import { DocumentTypeOptions } from './DocumentTypeOptions.js';

function SubmittedState({ idStatus }) {
  const { t } = useTranslation();
  const isApproved = idStatus === 'approved';
  return (
    <View aria-live="polite" style={styles.state}>
      <StateView
        art={isApproved ? 'party-popper' : 'hourglass-not-done'}
        title={t(`verification.${idStatus}.title`)}
        message={t(`verification.${idStatus}.message`)}
      >
        {isApproved ? (
          <VerifiedTag />
        ) : (
          <Tag tone="warning" icon="time" label={t('verification.pending.tag')} />
        )}
      </StateView>
      <Notice icon="trash" message={t(`verification.${idStatus}.images`)} />
    </View>
  );
}

function RejectionDetails({ reason }) {
  const { t } = useTranslation();
  const { formatReviewReason } = useFormatters();
  return (
    <>
      <Notice
        tone="danger"
        icon="alert-circle"
        title={t('verification.rejected.reason')}
        message={formatReviewReason(reason)}
      />
      <DeclaredDetailsRow />
    </>
  );
}

/** The body of ID verification for the member's live `idStatus`. */
export function VerificationContent({ canSubmit, documentType, onDocumentTypeChange }) {
  const { t } = useTranslation();
  const { idStatus, idRejectReason } = useMember();
  if (!canSubmit) return <SubmittedState idStatus={idStatus} />;
  return (
    <>
      <PageTitle
        title={t(`verification.${idStatus}.title`)}
        subtitle={t(`verification.${idStatus}.message`)}
      />
      {idStatus === 'rejected' ? <RejectionDetails reason={idRejectReason} /> : <AssuranceCard />}
      <DocumentTypeOptions value={documentType} onChange={onDocumentTypeChange} />
    </>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: spacing.md },
});
