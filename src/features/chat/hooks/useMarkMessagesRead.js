import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useOperationMutation } from '../../../hooks/useOperation.js';

// A failure shows nothing: the count stays, and the next message or visit repeats the call.
const MUTATION_OPTIONS = { retry: 2, onError: undefined };

const subscribeToAppFocus = (listener) => focusManager.subscribe(listener);
const getIsAppFocused = () => focusManager.isFocused();

/** Marks the chat as read whenever it has unread messages and the member is looking at them. */
export function useMarkMessagesRead(summary, { isEnabled }) {
  const { mutate: markMessagesRead } = useOperationMutation('markMessagesRead', MUTATION_OPTIONS);
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, getIsAppFocused);
  const isOnline = useIsOnline();
  const canMark = isEnabled && isScreenFocused && isAppFocused && isOnline;
  const { matchId, unreadCount, updatedAt } = summary;

  useEffect(() => {
    if (canMark && unreadCount > 0) markMessagesRead({ matchId });
  }, [canMark, matchId, unreadCount, updatedAt, markMessagesRead]);
}
