import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDiscardDialog } from './useDiscardDialog.js';

/**
 * Asks before a screen that `hasChanges` is left; `texts` overrides the dialog's own. The screen
 * closes without asking once `isFinished` is true or the returned function is called.
 */
export function useLeaveGuard({ hasChanges, isFinished = false, onDiscard, texts }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const confirmDiscard = useDiscardDialog(texts);
  const [isLeaveRequested, setIsLeaveRequested] = useState(false);
  const isLeaving = isFinished || isLeaveRequested;

  usePreventRemove(hasChanges && !isLeaving, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  // An effect, because only the next render disables the guard. Unfocused, goBack would close the
  // screen above this one.
  useEffect(() => {
    if (isLeaving && isFocused) navigation.goBack();
  }, [isLeaving, isFocused, navigation]);

  return () => setIsLeaveRequested(true);
}
