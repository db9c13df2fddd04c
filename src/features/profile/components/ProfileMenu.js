import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, OfflineNotice } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { ReportSheet } from '../../safety/components/ReportSheet.js';
import { useBlockMember } from '../../safety/hooks/useBlockMember.js';

/** The menu that blocks or reports `member`, and the report sheet that it leads to. */
export function ProfileMenu({ member, isOpen, onClose, onBlocked }) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const blockMember = useBlockMember();
  const [isReportOpen, setIsReportOpen] = useState(false);

  async function handleBlock() {
    if (await blockMember(member)) onBlocked();
  }

  const actions = [
    {
      icon: 'ban-outline',
      title: t('profile.detail.block'),
      subtitle: t('profile.detail.blockHint'),
      isDisabled: isOffline,
      onPress: handleBlock,
    },
    {
      icon: 'flag-outline',
      title: t('profile.detail.report'),
      subtitle: t('profile.detail.reportHint'),
      isDestructive: true,
      isDisabled: isOffline,
      onPress: () => setIsReportOpen(true),
    },
  ];

  return (
    <>
      <ActionSheet title={member.nickname} actions={actions} isOpen={isOpen} onClose={onClose}>
        <OfflineNotice />
      </ActionSheet>
      <ReportSheet
        member={member}
        matchId={member.matchId ?? undefined}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
        onBlocked={onBlocked}
      />
    </>
  );
}
