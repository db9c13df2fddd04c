import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../context/ServicesContext.js';
import { useMember } from '../../../context/SessionContext.js';
import { useStartup } from '../../../context/StartupContext.js';
import { useDialogMatchId } from '../../likes/LikeContext.js';
import { useNotificationPermission } from '../hooks/useNotificationPermission.js';
import { EFFECTS_BY_PUSH_TYPE, invalidateQueriesForPush } from '../pushEffects.js';
import { PushBanner } from './PushBanner.js';

const BANNER_DURATION_MS = 6000;

function isChatOpen(navigation, matchId) {
  const route = navigation.getCurrentRoute();
  return route?.name === 'Chat' && route.params.matchId === matchId;
}

function ActivePushReceiver() {
  const { pushService } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const memberId = useMember().id;
  const [push, setPush] = useState(null);
  const dialogMatchId = useDialogMatchId();
  // The member whose like made the match gets the dialog, before or after the push.
  if (push?.type === 'match' && push.matchId === dialogMatchId) setPush(null);
  // Registers again on each start once the member has been asked, as push tokens can change.
  useNotificationPermission({ shouldRequest: false });

  const handlePush = useEffectEvent((payload) => {
    // A newer server can send a type that this version does not have.
    if (!EFFECTS_BY_PUSH_TYPE[payload.type]) return;
    invalidateQueriesForPush(queryClient, memberId, payload);
    if (!isChatOpen(navigation, payload.matchId)) setPush(payload);
  });
  useEffect(() => pushService.onReceive((payload) => handlePush(payload)), [pushService]);

  useEffect(() => {
    if (!push) return undefined;
    AccessibilityInfo.announceForAccessibility(push.title);
    const timer = setTimeout(() => setPush(null), BANNER_DURATION_MS);
    const removeListener = navigation.addListener('state', () => {
      if (isChatOpen(navigation, push.matchId)) setPush(null);
    });
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [push, navigation]);

  if (!push) return null;
  const { icon, open } = EFFECTS_BY_PUSH_TYPE[push.type];
  return (
    <PushBanner
      icon={icon}
      title={push.title}
      body={push.body}
      onPress={() => {
        setPush(null);
        open(navigation, push);
      }}
      onDismiss={() => setPush(null)}
    />
  );
}

/** Shows a banner for each push and refreshes what it concerns. Renders beside the navigator. */
export function PushReceiver() {
  return useStartup().isStartupComplete && <ActivePushReceiver />;
}
