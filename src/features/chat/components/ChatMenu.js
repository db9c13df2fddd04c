import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton, OfflineNotice } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { ReportSheet } from '../../safety/components/ReportSheet.js';
import { useChatActions } from '../hooks/useChatActions.js';

export function ChatMenu({ summary, nickname }) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const [openSheet, setOpenSheet] = useState(null);
  const partner = { id: summary.partnerId, nickname };
  const chatActions = useChatActions(summary, partner);
  const isActive = summary.state === 'active';
  const closeSheet = () => setOpenSheet(null);

  const actions = [
    isActive && {
      icon: 'person-circle-outline',
      title: t('chat.viewProfile'),
      onPress: chatActions.viewProfile,
    },
    isActive && {
      icon: summary.isMuted ? 'notifications-outline' : 'notifications-off-outline',
      title: t(summary.isMuted ? 'chat.unmute' : 'chat.mute'),
      isDisabled: isOffline,
      onPress: chatActions.toggleMute,
    },
    isActive && {
      icon: 'heart-dislike-outline',
      title: t('chat.unmatch'),
      isDisabled: isOffline,
      onPress: chatActions.unmatchPartner,
    },
    {
      icon: 'ban-outline',
      title: t('chat.block'),
      isDestructive: true,
      isDisabled: isOffline,
      onPress: chatActions.blockPartner,
    },
    {
      icon: 'flag-outline',
      title: t('chat.report'),
      isDestructive: true,
      isDisabled: isOffline,
      onPress: () => setOpenSheet('report'),
    },
  ];

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={nickname}
        actions={actions}
      >
        <OfflineNotice />
      </ActionSheet>
      <ReportSheet
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
        member={partner}
        matchId={summary.matchId}
        onBlocked={chatActions.leaveChat}
      />
    </>
  );
}
