import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errorCodes.js';
import {
  Notice,
  QueryFallback,
  RowGroup,
  Screen,
  ScreenHeader,
  StateView,
} from '../../components/index.js';
import { useMember } from '../../context/SessionContext.js';
import { useOperationQuery } from '../../hooks/useOperation.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { AccountActions } from './components/AccountActions.js';
import { AuditEntryRow } from './components/AuditEntryRow.js';
import { MemberOverview } from './components/MemberOverview.js';
import { ProfileEvidence } from './components/ProfileEvidence.js';
import { QueueSkeleton } from './components/QueueSkeleton.js';
import { ReasonSheet } from './components/ReasonSheet.js';
import { ReportSection } from './components/ReportSection.js';
import { useModeratorActions } from './hooks/useModeratorActions.js';

function MemberRecord({ record }) {
  const { t } = useTranslation();
  const { member, email, profile, photos, reports, history, auditEntries } = record;
  const isOwnAccount = useMember()?.id === member.id;
  const { startAction, pendingActionName, reasonSheetProps } = useModeratorActions();
  const cardProps = { nickname: member.nickname, currentIntro: profile?.intro };
  return (
    <>
      <MemberOverview member={member} email={email} photo={photos[0]?.image} />
      {member.birthDate !== null && (
        <ProfileEvidence
          member={member}
          profile={profile}
          photos={photos}
          onStartAction={isOwnAccount ? undefined : startAction}
        />
      )}
      {isOwnAccount ? (
        <Notice icon="information-circle" message={t('moderation.member.ownAccount')} />
      ) : (
        <AccountActions
          member={member}
          pendingActionName={pendingActionName}
          onStartAction={startAction}
        />
      )}
      <ReportSection
        title={t('moderation.reports.open', { count: reports.length })}
        reports={reports}
        {...cardProps}
      />
      <ReportSection
        title={t('moderation.reports.history', { count: history.length })}
        reports={history}
        {...cardProps}
      />
      {auditEntries.length > 0 && (
        <RowGroup title={t('moderation.member.recentActions')}>
          {auditEntries.map((entry) => (
            <AuditEntryRow key={entry.id} entry={entry} isTargetHidden />
          ))}
        </RowGroup>
      )}
      <ReasonSheet {...reasonSheetProps} />
    </>
  );
}

export function ModeratedMemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const query = useOperationQuery({
    queryKey: queryKeys.moderatedMember(memberId),
    operation: 'getModeratedMember',
    input: { memberId },
  });
  const isDeleted = query.isError && getErrorCode(query.error) === 'notFound';
  const content = query.data ? (
    <MemberRecord record={query.data} />
  ) : (
    <QueryFallback query={query} skeleton={<QueueSkeleton />} />
  );
  return (
    <Screen header={<ScreenHeader title={t('moderation.member.title')} />}>
      {isDeleted ? (
        <StateView
          art="leaf-fluttering-in-wind"
          title={t('moderation.member.goneTitle')}
          message={t('moderation.member.goneMessage')}
          action={{ label: t('profile.detail.goneAction'), onPress: () => navigation.goBack() }}
        />
      ) : (
        content
      )}
    </Screen>
  );
}
