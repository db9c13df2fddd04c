import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../context/ConfirmationContext.js';

/** Returns a function that asks whether to discard unsaved changes and resolves to the answer. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('profile.edit.discardTitle'),
      message: t('profile.edit.discardMessage'),
      confirmLabel: t('profile.edit.discard'),
      cancelLabel: t('profile.edit.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before a screen with changes is left. The returned function leaves without asking. */
export function useLeaveGuard({ hasChanges, onDiscard }) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  // An effect, because the guard is lifted only by the render that follows setIsLeaving.
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  return () => setIsLeaving(true);
}
