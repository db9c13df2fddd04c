import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation.js';

/** Asks before a screen with changes is left. The returned function leaves without asking. */
export function useLeaveGuard({ hasChanges, onDiscard }) {
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  useDiscardConfirmation(hasChanges && !isLeaving, { onDiscard });

  // An effect, because the guard is lifted only by the render that follows setIsLeaving.
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  return () => setIsLeaving(true);
}
