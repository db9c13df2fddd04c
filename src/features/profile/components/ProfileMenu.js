import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton, Notice } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { ReportSheet } from '../../safety/components/ReportSheet.js';
import { useBlockMember } from '../../safety/hooks/useBlockMember.js';

/** The button and sheets that block or report `member`. */
export function ProfileMenu({ member, onBlocked }) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const blockMember = useBlockMember();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  const actions = [
    {
      icon: 'ban-outline',
      title: t('profile.detail.block'),
      subtitle: t('profile.detail.blockHint'),
      isDisabled: isOffline,
      onPress: async () => {
        if (await blockMember(member)) onBlocked();
      },
    },
    {
      icon: 'flag-outline',
      title: t('profile.detail.report'),
      subtitle: t('profile.detail.reportHint'),
      isDestructive: true,
      isDisabled: isOffline,
      onPress: () => setOpenSheetName('report'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheetName('menu')}
      />
      <ActionSheet
        title={member.nickname}
        actions={actions}
        isOpen={openSheetName === 'menu'}
        onClose={closeSheet}
      >
        {isOffline && <Notice tone="warning" icon="cloud-offline" title={t('common.offline')} />}
      </ActionSheet>
      <ReportSheet
        member={member}
        matchId={member.matchId ?? undefined}
        isOpen={openSheetName === 'report'}
        onClose={closeSheet}
        onBlocked={onBlocked}
      />
    </>
  );
}
